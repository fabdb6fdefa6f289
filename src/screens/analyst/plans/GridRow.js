import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { ruleBelow } from '../../../styles/theme';
import { formatMonthName } from '../../../utils/format';
import { GridLine } from './GridLine';
import { skuCells } from './skuCells';
import { SkuLink } from './SkuLink';
import { useSkuFigures } from './useSkuFigures';

export const GridRow = memo(function GridRow({ sku, sheet, shape }) {
  const { t } = useTranslation();
  const line = useSkuFigures(sku, sheet.view, sheet.editor);
  const { start, months, end } = skuCells(line, sheet);

  return (
    <GridLine
      shape={shape}
      name={<SkuLink dense sku={sku} measure={sheet.view.measure} />}
      start={start}
      months={months}
      end={
        <>
          {end}
          {line.firstShortMonth && (
            <Text variant="caption" align="right" color={line.isShort ? 'danger' : 'secondary'}>
              {t('plans.shortIn', { month: formatMonthName(line.firstShortMonth) })}
            </Text>
          )}
        </>
      }
      style={[styles.row, { height: shape.rowHeight }]}
    />
  );
});

const styles = StyleSheet.create({
  row: ruleBelow,
});
