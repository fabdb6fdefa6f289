import { StyleSheet } from 'react-native';
import { inMeasure, MOST_CASE_DECIMALS } from '../../../../domain/plans';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { formatCompact, formatNumber, formatSigned } from '../../../utils/format';

const LONG_FIGURE = 7;

// A few units of a case never read as 0, which would hide a shortage.
function decimalsFor(size) {
  if (size >= 1000) return 0;
  return Math.min(MOST_CASE_DECIMALS, Math.max(1, Math.ceil(-Math.log10(size))));
}

function formatToFit(value, compactFrom = 10_000_000) {
  const size = Math.abs(value);
  return size < compactFrom ? formatNumber(value, decimalsFor(size)) : formatCompact(value);
}

const formatGap = (gap) => formatSigned(gap, (value) => formatToFit(value, 1_000_000));

/** Lines a plan's heading and total up with the digits inside its box. */
export const insetFor = (name) => name === 'qty' && styles.inset;

/** The figure `name` of a `cell`: a SKU's, in units, or with no `sku` a total that is already in the measure. */
export function Figure({ cell, name, sku, measure }) {
  const value = sku ? inMeasure(cell[name], sku, measure) : cell[name];
  const text = name === 'gap' ? formatGap(value) : formatToFit(value);
  const warns = cell.isShort && value !== null && ['gap', 'actual', 'closing'].includes(name);
  const color = warns ? 'danger' : value === null || name === 'forecast' ? 'onQuiet' : 'text';

  return (
    <Text
      variant={text.length > LONG_FIGURE ? 'caption' : 'small'}
      align="right"
      color={color}
      bold={warns || !sku}
      style={[styles.figure, insetFor(name)]}
    >
      {name === 'actual' && cell.incomplete ? `${text}*` : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A long figure takes the gap beside it rather than break in two.
  figure: { marginLeft: -space.sm },
  inset: { paddingRight: space.sm + 1 },
});
