import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, size, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The parts of one screen, as `{value, label}` tabs for a Screen's `tabs`. */
export function InnerTabs({ options, value, onChange }) {
  const scroller = useRef(null);
  const reveal = ({ nativeEvent }) => scroller.current.scrollTo({ x: nativeEvent.layout.x - 120, animated: false });

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              onLayout={(event) => chosen && reveal(event)}
              activeColor={colors.page}
              style={[styles.tab, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? 'accent' : 'secondary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    borderBottomColor: colors.clear,
    borderBottomWidth: 2,
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  chosen: { borderBottomColor: colors.accent },
});
