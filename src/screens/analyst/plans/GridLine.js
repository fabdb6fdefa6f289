import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../styles/theme';
import { FigureTitle } from './FigureTitle';

/**
 * The columns that the grid's headings, totals and rows share: `name`, `start` (if `hasStart`), each month's cells and
 * `end`. Where the grid is narrow, a line is `stacked`: its name and its titled end stand over the other figures.
 */
export function GridLine({ name, start, months, end, shape: { stacked, hasStart, endTitle }, heading, style }) {
  const cell = (content, layout, key) => (
    <View key={key} role={heading && content ? 'columnheader' : 'cell'} style={[styles.cell, layout]}>
      {content}
    </View>
  );
  const titledEnd = end && !heading && (
    <>
      <FigureTitle name={endTitle} />
      {end}
    </>
  );

  return (
    <View role="row" style={[!stacked && styles.across, style]}>
      <View style={[styles.across, !stacked && styles.nameBeside]}>
        {cell(name, styles.name)}
        {stacked && cell(titledEnd, styles.endAbove)}
      </View>
      <View style={[styles.across, stacked ? styles.figuresBelow : styles.figures]}>
        {hasStart && cell(start, styles.start)}
        {months.map((figures, month) => (
          <View key={month} style={styles.month}>
            {figures.map((figure, at) => cell(figure, at === 1 && hasStart ? styles.plan : styles.figure, at))}
          </View>
        ))}
        {!stacked && cell(end, styles.end)}
      </View>
    </View>
  );
}

const ruled = { borderLeftColor: colors.hairline, borderLeftWidth: 1 };

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  cell: { justifyContent: 'center' },
  name: { flex: 1, paddingLeft: space.lg },
  nameBeside: { flex: 1 },
  figures: { flex: 4.2 },
  figuresBelow: { flexGrow: 1 },
  start: { paddingHorizontal: space.sm, width: 100 },
  month: { ...ruled, flex: 1, flexDirection: 'row', gap: space.sm, paddingRight: space.sm },
  figure: { flex: 1 },
  plan: { flex: 1.25 },
  endAbove: { alignItems: 'center', flexDirection: 'row', gap: space.lg, paddingHorizontal: space.sm },
  end: { ...ruled, paddingRight: space.md, width: 100 },
});
