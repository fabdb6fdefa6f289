import { StyleSheet, View } from 'react-native';
import { formatMonthName } from '../../utils/format';
import { Text } from '../Text';
import { labelledMonths } from './scale';

const LABEL_WIDTH = 56;

/** Whole month names, as many as fit. Under them: the year where it changes, or a tag. */
export function MonthAxis({ months, tags = [], slot }) {
  const labelled = labelledMonths(months.length, slot, tags);
  const yearOf = (index) => months[index].slice(0, 4);

  return (
    <View aria-hidden style={styles.axis}>
      {labelled.map((index) => {
        const month = months[index];
        const year = yearOf(index);
        const newYear = index === labelled.find((other) => yearOf(other) === year && !tags[other]);
        return (
          <View key={month} style={[styles.label, { left: (index + 0.5) * slot - LABEL_WIDTH / 2 }]}>
            <Text variant="caption" color="secondary" lines={1} allowFontScaling={false}>
              {formatMonthName(month)}
            </Text>
            <Text variant="caption" color={tags[index] ? 'warning' : 'secondary'} lines={1} allowFontScaling={false}>
              {tags[index] || (newYear ? year : '')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 38 },
  label: { alignItems: 'center', position: 'absolute', top: 6, width: LABEL_WIDTH },
});
