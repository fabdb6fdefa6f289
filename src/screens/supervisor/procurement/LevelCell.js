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
  return (
    <View style={styles.cell}>
      <EditorCell
        label={t('procurement.stock.cell', { level: t(`procurement.stock.${level}`), sku: product.sku })}
        sheet={sheet}
        cell={{ row: product.productId, column: level }}
        draft={draft}
        text={formatNumber(draft?.value ?? product[level])}
        read={readQty}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
});
