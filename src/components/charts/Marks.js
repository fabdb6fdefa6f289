import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { colors } from '../../styles/theme';
import { runsOf } from './scale';

// A line's layer reaches this far past the plot, or a dot at the very top or bottom would be cut.
const DOT_ROOM = 6;
// The library draws only the marks, in layers that share our scale.
const BARE = {
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  endSpacing: 0,
  disableScroll: true,
  disablePress: true,
};

function barLayers({ values, color, colors: pointColors }, place, count, { scale, width, height, slot }) {
  const barWidth = Math.min(36, (slot * 0.66) / count);
  const perUnit = height / (scale.max - scale.min);

  // Bars below zero are the same chart upside down.
  return [1, -1].map((sign) => {
    const extent = sign > 0 ? scale.max : -scale.min;
    if (extent === 0) return null;
    const frame = { top: sign > 0 ? 0 : scale.max * perUnit, height: extent * perUnit, transform: [{ scaleY: sign }] };
    const data = values.map((value, index) => ({
      value: Math.max(0, sign * (value ?? 0)),
      frontColor: sign * value > 0 ? (pointColors?.[index] ?? color) : colors.clear,
    }));
    return (
      <View key={sign} style={[styles.frame, frame]}>
        <View style={{ left: (slot - barWidth * count) / 2 + barWidth * place }}>
          <BarChart
            {...BARE}
            data={data}
            width={width}
            height={frame.height}
            maxValue={extent}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            barBorderTopLeftRadius={Math.min(4, barWidth / 3)}
            barBorderTopRightRadius={Math.min(4, barWidth / 3)}
          />
        </View>
      </View>
    );
  });
}

function lineLayers(
  { values, lows, leadIn, color, colors: pointColors, kind, dashed, thin },
  { scale, width, height, slot },
) {
  const margin = (DOT_ROOM * (scale.max - scale.min)) / height;
  const floor = scale.min - margin;

  return runsOf(values).map((run) => {
    const lead = Number.isFinite(leadIn) && run.start > 0 ? [leadIn] : [];
    const start = run.start - lead.length;
    const points = [...lead, ...run.values].map((value, index) => ({
      value: value - floor,
      dataPointColor: pointColors?.[start + index] ?? color,
      hideDataPoint: index < lead.length,
    }));
    const band = kind === 'range' && {
      color: colors.clear,
      hideDataPoints: true,
      spreadAreaColor: color,
      spreadAreaOpacity: 0.6,
      spreadAreaData: points.map(({ value }, index) => ({
        upper: value,
        lower: (lows[start + index] ?? leadIn) - floor,
      })),
    };
    return (
      <View key={start} style={styles.layer}>
        <LineChart
          {...BARE}
          data={points}
          width={width}
          height={height + 2 * DOT_ROOM}
          maxValue={scale.max + margin - floor}
          spacing={slot}
          initialSpacing={(start + 0.5) * slot}
          color={color}
          thickness={thin ? 1.5 : 2.5}
          strokeDashArray={dashed ? [6, 5] : undefined}
          dataPointsRadius={thin ? 2.5 : 4}
          hideDataPoints={slot < 14 && points.length > 1}
          {...band}
        />
      </View>
    );
  });
}

/** The bars, lines and ranges of a chart, in the order given. They are inert, as the library adds tab stops. */
export const Marks = memo(function Marks({ series, ...plot }) {
  const bars = series.filter(({ kind }) => kind === 'bar');
  return series.map((one) => (
    <View key={one.label} aria-hidden inert style={[StyleSheet.absoluteFill, styles.marks]}>
      {one.kind === 'bar' ? barLayers(one, bars.indexOf(one), bars.length, plot) : lineLayers(one, plot)}
    </View>
  ));
});

const styles = StyleSheet.create({
  marks: { pointerEvents: 'none' },
  frame: { left: 0, position: 'absolute', right: 0 },
  layer: { left: 0, position: 'absolute', right: 0, top: -DOT_ROOM },
});
