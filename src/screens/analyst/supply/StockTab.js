import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useSharedStock } from '../../../hooks/useSupply';
import { StockList } from './StockList';

export function StockTab() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSharedStock();

  const empty = (
    <EmptyState
      icon="cube-outline"
      title={t('supply.stock.empty.title')}
      message={t('supply.stock.empty.message')}
      action={{
        label: t('supply.stock.empty.action'),
        onPress: () => navigation.navigate('Upload', { kind: 'stock' }),
      }}
    />
  );
  return <Loaded query={query}>{(stock) => (stock.rows.length > 0 ? <StockList stock={stock} /> : empty)}</Loaded>;
}
