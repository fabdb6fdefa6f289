import { StyleSheet, View } from 'react-native';
import { colors, radius, ruleBelow, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { cellLayout } from './TableRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TableHead({ columns, sort, onSort }) {
  return (
    <View role="row" style={styles.head}>
      {columns.map((column) => {
        const direction = sort?.key === column.key ? (sort.descending ? 'descending' : 'ascending') : undefined;
        const title = (
          <Text
            variant="caption"
            color={direction ? 'text' : 'secondary'}
            align={column.numeric ? 'right' : 'left'}
            bold
          >
            {column.title}
          </Text>
        );
        return (
          <View
            key={column.key}
            role={column.title ? 'columnheader' : 'cell'}
            aria-sort={direction}
            style={cellLayout(column)}
          >
            {column.sortBy ? (
              <Touchable onPress={() => onSort(column)} activeColor={colors.page} style={styles.sorter}>
                {title}
                {direction && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={12} color="text" />}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    ...ruleBelow,
    backgroundColor: colors.card,
    flexDirection: 'row',
    gap: space.md,
    minHeight: 36,
    paddingHorizontal: space.lg,
  },
  sorter: {
    alignItems: 'center',
    borderRadius: radius.input,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.touch,
  },
});
