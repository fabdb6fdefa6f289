import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { space } from '../../styles/theme';
import { TableHead } from '../TableHead';
import { TableRow } from '../TableRow';
import { lineColumns } from './lineColumns';

const PINNED_HEAD = [0];

export function PurchaseLines({ order: { lines, currency } }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const columns = useMemo(() => lineColumns(t, { currency, narrow: isPhone }), [t, currency, isPhone]);
  return (
    <FlatList
      role="table"
      aria-label={t('supply.orders.lines')}
      tabIndex={0}
      data={lines}
      keyExtractor={(line) => line.sku}
      renderItem={({ item }) => <TableRow columns={columns} row={item} />}
      ListHeaderComponent={<TableHead columns={columns} />}
      stickyHeaderIndices={PINNED_HEAD}
      style={styles.table}
    />
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, marginHorizontal: -space.lg },
});
