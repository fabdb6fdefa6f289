import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_DECIDED_AT_ONCE } from '../../../../domain/approvals';
import { Button } from '../../../components/Button';
import { Option } from '../../../components/Option';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/theme';

export function SelectAll({ orders, hasMore, selection: { selected, select }, style }) {
  const { t } = useTranslation();
  const all = orders.slice(0, MAX_DECIDED_AT_ONCE);
  const clean = all.filter(({ warnings }) => warnings.length === 0);
  const isPart = hasMore || all.length < orders.length;

  return (
    <Row style={[styles.row, style]}>
      <Option
        label={t(isPart ? 'approvals.select.first' : 'approvals.select.all', { count: all.length })}
        value={selected.length === all.length}
        onChange={(ticked) => select(ticked ? all : [])}
        style={styles.all}
      />
      {clean.length > 0 && clean.length < all.length && (
        <Button
          small
          variant="quiet"
          label={t('approvals.select.clean', { count: clean.length })}
          onPress={() => select(clean)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.lg },
  all: { flex: 1 },
});
