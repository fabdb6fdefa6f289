import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { colors, radius, space } from '../../styles/theme';
import { formatMonth } from '../../utils/format';
import { Text } from '../Text';
import { Marks } from './Marks';
import { MonthAxis } from './MonthAxis';
import { roundScale } from './scale';
import { Tooltip, TOOLTIP_WIDTH } from './Tooltip';

const DIGIT_WIDTH = 7.5;

/** The drawn part of a MonthChart: axes, marks, and a target over each month that shows its figures. */
export function Plot({ months, series, notes, tags, marked, minHeight, formatTick, linesAt, onPressMonth }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: minHeight });
  const keysAt = useArrowKeys([months]);
  const [pointed, setPointed] = useState(null);
  const [tapped, setTapped] = useState(null);
  const scale = useMemo(() => roundScale(series.flatMap(({ values }) => values)), [series]);

  const slot = width / months.length;
  const gutter = Math.max(...scale.ticks.map((tick) => formatTick(tick).length)) * DIGIT_WIDTH + space.md;
  const yOf = (value) => ((scale.max - value) / (scale.max - scale.min)) * height;
  const active = months.indexOf(pointed?.month ?? tapped);
  const beside = active < months.length / 2 ? (active + 1) * slot : active * slot - TOOLTIP_WIDTH;

  // A hidden tab measures 0.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  // A finger cannot hover, so its first tap shows the figures and its second acts.
  function press(month) {
    const seen = pointed?.hovering || tapped === month;
    setTapped(seen ? null : month);
    if (seen) onPressMonth?.(month);
  }

  return (
    <View style={[styles.fill, { marginLeft: gutter }]}>
      <View onLayout={measure} style={[styles.fill, { minHeight }]}>
        {marked && (
          <View style={[styles.marked, { left: marked.from * slot, width: (marked.to - marked.from + 1) * slot }]} />
        )}
        {active >= 0 && <View style={[styles.marked, styles.active, { left: active * slot, width: slot }]} />}
        {scale.ticks.map((tick) => (
          <View key={tick} aria-hidden style={[styles.rule, tick === 0 && styles.zero, { top: yOf(tick) }]}>
            <Text
              variant="caption"
              color="secondary"
              align="right"
              allowFontScaling={false}
              style={[styles.tick, { left: -gutter, width: gutter - 6 }]}
            >
              {formatTick(tick)}
            </Text>
          </View>
        ))}
        {width > 0 && <Marks series={series} scale={scale} width={width} height={height} slot={slot} />}
        <View style={[StyleSheet.absoluteFill, styles.targets]}>
          {months.map((month, index) => (
            <Pressable
              key={month}
              {...keysAt(0, index)}
              role="button"
              aria-label={[
                formatMonth(month, 'long'),
                ...linesAt(index).map(({ label, text }) => `${label} ${text}`),
              ].join(', ')}
              onHoverIn={() => setPointed({ month, hovering: true })}
              onHoverOut={() => setPointed(null)}
              onFocus={() => setPointed((current) => (current?.month === month ? current : { month }))}
              onBlur={() => [setPointed, setTapped].forEach((set) => set(null))}
              onPress={() => press(month)}
              style={[styles.target, !onPressMonth && styles.inert]}
            />
          ))}
        </View>
        {active >= 0 && (
          <Tooltip
            title={formatMonth(months[active], 'long')}
            note={notes?.[active]}
            lines={linesAt(active)}
            left={Math.max(-gutter, Math.min(beside, width - TOOLTIP_WIDTH))}
          />
        )}
      </View>
      <MonthAxis months={months} tags={tags} slot={slot} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  marked: {
    backgroundColor: colors.accentTint,
    borderTopLeftRadius: radius.input,
    borderTopRightRadius: radius.input,
    bottom: 0,
    position: 'absolute',
    top: -space.sm,
  },
  active: { backgroundColor: colors.quiet },
  rule: { backgroundColor: colors.hairline, height: 1, left: 0, position: 'absolute', right: 0 },
  zero: { backgroundColor: colors.outline },
  tick: { height: 16, position: 'absolute', top: -8 },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
  inert: { cursor: 'auto' },
});
