import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Row } from '../../src/components/Row';
import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { colors, radius, space } from '../../src/styles/theme';
import { LOCATION_MODES } from './standInLocation';

/** A strip under the app that sets where the stand-in `location` is. */
export function DevPanel({ location }) {
  const [chosen, setChosen] = useState(location.getMode);

  return (
    <Row role="radiogroup" aria-label="Development position" gap="xs" justify="center" style={styles.panel}>
      <Text variant="caption" color="onDarkBar" lines={1}>
        Dev GPS
      </Text>
      {Object.entries(LOCATION_MODES).map(([mode, label]) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === chosen}
          activeColor={colors.accentPressed}
          onPress={() => setChosen(location.setMode(mode))}
          style={[styles.mode, mode === chosen && styles.chosen]}
        >
          <Text variant="caption" color="onAccent" bold>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.darkBar,
    padding: space.xs,
    paddingBottom: space.xs + (initialWindowMetrics?.insets.bottom ?? 0),
  },
  mode: { borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 6 },
  chosen: { backgroundColor: colors.accent },
});
