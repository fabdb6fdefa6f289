import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPlaced } from '../../../domain/geo';
import { useDevice } from '../../context/DeviceContext';
import { colors, space, surface } from '../../styles/theme';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { fitted } from './camera';

/**
 * The device's map, showing everything on it until the user moves it, or the text `empty` if nothing has a place.
 * - A pin is `{id, lat, lng, label, description, text, color, hollow, onPress}`. A `raised` one stands above its point.
 * - A line is `{id, points, color, dashed}`.
 */
export function MapCard({ label, pins, lines, empty, style }) {
  const { MapView } = useDevice();
  const [frame, setFrame] = useState(null);
  const placedPins = pins.filter(isPlaced);
  const placedLines = lines
    .map((line) => ({ ...line, points: line.points.filter(isPlaced) }))
    .filter(({ points }) => points.length > 0);
  const points = [...placedPins, ...placedLines.flatMap((line) => line.points)];
  // A hidden tab measures 0, and keeps its last size.
  const measure = ({
    nativeEvent: {
      layout: { width, height },
    },
  }) => width > 0 && setFrame({ width, height });

  return (
    <View role="region" aria-label={label} onLayout={measure} style={[styles.card, style]}>
      {points.length === 0 ? (
        <Column grow gap="sm" align="center" style={styles.empty}>
          <Icon name="map-outline" size={28} color="onQuiet" />
          <Text variant="small" color="onQuiet" align="center">
            {empty}
          </Text>
        </Column>
      ) : (
        frame && (
          <MapView label={label} pins={placedPins} lines={placedLines} frame={frame} overview={fitted(frame, points)} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, backgroundColor: colors.quiet, borderColor: colors.hairline, overflow: 'hidden' },
  empty: { justifyContent: 'center', padding: space.section },
});
