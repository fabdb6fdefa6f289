import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { colors, size, space } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_ROOMY_TABS = 3;
const ROOM_BEFORE = 120;

/** The parts of one screen, as `{value, label}` tabs for a Screen's `tabs`. */
export function InnerTabs({ options, value, onChange }) {
  const scroller = useRef(null);
  const { isPhone } = useLayout();
  const { width } = useWindowDimensions();
  const isCrowded = isPhone && options.length > MOST_ROOMY_TABS;
  const [lefts, setLefts] = useState({});
  const chosenLeft = lefts[value] ?? 0;

  useEffect(() => {
    scroller.current.scrollTo({ x: Math.max(0, chosenLeft - ROOM_BEFORE), animated: false });
  }, [chosenLeft, width]);

  return (
    <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.fill}>
      <View role="tablist" style={[styles.tabs, isCrowded && styles.spread]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) => setLefts((known) => ({ ...known, [option.value]: layout.x }))}
              activeColor={colors.page}
              style={[styles.tab, isCrowded && styles.crowded, chosen && styles.chosen]}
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
  fill: { flexGrow: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: space.sm },
  spread: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: space.lg },
  tab: {
    borderBottomColor: colors.clear,
    borderBottomWidth: 2,
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  crowded: { alignItems: 'center', minWidth: size.touch, paddingHorizontal: space.xs },
  chosen: { borderBottomColor: colors.accent },
});
