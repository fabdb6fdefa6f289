import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GridRows } from '../../../components/GridRows';
import { TableHead } from '../../../components/TableHead';
import { TableRow } from '../../../components/TableRow';
import { size, space, surface } from '../../../styles/theme';

const ROW_HEIGHT = size.touch + 5;

export function StockGrid({ ref, rows, columns, sorting }) {
  const { t } = useTranslation();
  const rowHeight = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));

  return (
    <View style={styles.card}>
      <GridRows
        ref={ref}
        label={t('procurement.tabs.stock')}
        head={<TableHead columns={columns} {...sorting} />}
        rows={rows}
        rowHeight={rowHeight}
        renderRow={(product) => <TableRow key={product.productId} columns={columns} row={product} height={rowHeight} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, flexShrink: 1, marginBottom: space.gutter, overflow: 'hidden' },
});
