import { StyleSheet, View } from 'react-native';
import { formatMonthName } from '../../utils/format';
import { Text } from '../Text';

const LABEL_ROOM = 32;
const LABEL_WIDTH = 56;

/** Whole month names, as many as fit, counted back from the last. Under them: the year where it changes, or a tag. */
export function MonthAxis({ months, tags, slot }) {
  const every = [1, 2, 3, 4, 6, 12].find((step) => step * slot >= LABEL_ROOM) ?? 24;

  return (
    <View aria-hidden style={styles.axis}>
      {months.map((month, index) => {
        if ((months.length - 1 - index) % every !== 0) return null;
        const year = month.slice(0, 4);
        const newYear = !months[index - every]?.startsWith(year);
        return (
          <View key={month} style={[styles.label, { left: (index + 0.5) * slot - LABEL_WIDTH / 2 }]}>
            <Text variant="caption" color="secondary" lines={1} allowFontScaling={false}>
              {formatMonthName(month)}
            </Text>
            <Text variant="caption" color={tags?.[index] ? 'warning' : 'secondary'} lines={1} allowFontScaling={false}>
              {tags?.[index] || (newYear ? year : '')}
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
