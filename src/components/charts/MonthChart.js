import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { formatCompact, formatNumber } from '../../utils/format';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Legend } from './Legend';
import { MonthTable } from './MonthTable';
import { Plot } from './Plot';

// A line has a dot at zero, where a bar shows nothing.
const showsColor = ({ kind, values, colors = [] }, color) =>
  colors.some((each, index) => each === color && (kind !== 'bar' || values[index]));

/**
 * Figures by month inside a Card, as a chart that can be turned into a table. It grows from `height` to fill its card.
 *
 * A series is `{label, kind, color, values}`, with a value or null for each of `months`:
 * - `kind` is 'bar', 'line' (which may be `dashed` or `thin`), or 'range' (from `lows` up to `values`);
 * - `colors` sets single months apart, and `legend` explains those that can be seen;
 * - `leadIn` is a value in the month before its first, from which a line or range is drawn.
 *
 * `tags` are a word under a month ("so far"), `notes` a sentence in its tooltip, and `marked` the `{from, to}`
 * positions of months to shade.
 *
 * Series are drawn in their order. `listed` gives legend and tooltip another order, and `tabled` the table other columns.
 */
export function MonthChart({
  unit,
  format = formatNumber,
  formatTick = formatCompact,
  height = 200,
  legend = [],
  series,
  listed = series,
  tabled = listed,
  ...plot
}) {
  const { t } = useTranslation();
  const [asTable, setAsTable] = useState(false);
  const explained = legend.filter(({ color }) => series.some((one) => showsColor(one, color)));

  function textAt({ kind, values, lows }, index) {
    if (!Number.isFinite(values[index])) return null;
    return kind === 'range'
      ? t('chart.range', { low: format(lows[index]), high: format(values[index]) })
      : format(values[index]);
  }
  const linesAt = (index) => listed.map((one) => ({ ...one, text: textAt(one, index) })).filter(({ text }) => text);

  return (
    <View style={styles.chart}>
      <Text variant="caption" color="secondary" style={!asTable && styles.unit}>
        {unit}
      </Text>
      {asTable ? (
        <MonthTable {...plot} label={unit} series={tabled} textAt={textAt} linesAt={linesAt} />
      ) : (
        <Plot {...plot} series={series} minHeight={height} formatTick={formatTick} linesAt={linesAt} />
      )}
      <Row justify="space-between" style={styles.foot}>
        <Legend entries={asTable ? [] : [...listed, ...explained]} />
        <IconButton
          icon={asTable ? 'bar-chart-outline' : 'list-outline'}
          label={t(asTable ? 'chart.showChart' : 'chart.showTable')}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  unit: { marginBottom: space.lg },
  foot: { marginBottom: -space.sm, marginRight: -space.sm },
});
