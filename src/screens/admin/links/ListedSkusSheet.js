import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { skuSearchText } from '../../../../domain/products';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { NoMatches } from '../../../components/NoMatches';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useSearch } from '../../../hooks/useSearch';
import { ruleBelow, space } from '../../../styles/theme';

export function ListedSkusSheet({ products, onClose }) {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useSearch(products, skuSearchText);

  return (
    <Sheet title={t('links.skus.title')} onClose={onClose} scroll={false}>
      <SearchField label={t('links.skus.search')} value={query} onChange={setQuery} />
      <FlatList
        data={matches}
        tabIndex={0}
        windowSize={5}
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => (
          <Row style={styles.product}>
            <NameWithDetail name={item.name} detail={item.sku} />
          </Row>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  product: { ...ruleBelow, paddingVertical: space.sm },
});
