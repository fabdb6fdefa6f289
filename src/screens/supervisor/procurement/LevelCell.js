import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EditorCell } from '../../../components/cells/EditorCell';
import { useRowDrafts } from '../../../hooks/useCellEditor';
import { formatNumber } from '../../../utils/format';
import { readQty } from '../../../utils/typedQty';

/** A product's minimum or target, to type in. */
export function LevelCell({ product, level, sheet }) {
  const { t } = useTranslation();
  const draft = useRowDrafts(sheet.editor, product.productId)?.[level];
  const cell = { row: product.productId, column: level };
  return (
    <View style={styles.cell}>
      <EditorCell
        label={t('procurement.stock.cell', { level: t(`procurement.stock.${level}`), sku: product.sku })}
        sheet={sheet}
        cell={cell}
        draft={draft}
        text={formatNumber(draft?.value ?? product[level])}
        read={readQty}
        // Shift+Tab keeps its usual order, which is the keyboard's way to this row's count and name.
        onMove={(direction) => direction !== 'previous' && sheet.focus.move(cell, direction)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
});
