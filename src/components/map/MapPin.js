import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size } from '../../styles/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PinFace } from './PinFace';
import { countBoxOf, PIN_SIZE } from './pinLayout';

/** One pin of a drawn map, as layOutPins placed it. */
export function MapPin({ pin, x, y, hidden, labelBox, onPress }) {
  const { t } = useTranslation();
  const name = pin.description ?? pin.label;
  const label = hidden.length > 0 ? t('team.map.group', { name, count: hidden.length }) : name;
  const place = [styles.pin, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE / 2 }];
  const face = <PinFace text={pin.text} color={pin.color} hollow={pin.hollow} />;

  return (
    <>
      {labelBox && (
        <View aria-hidden style={[styles.label, labelBox]}>
          <Text variant="caption" bold={pin.raised} lines={1} allowFontScaling={false}>
            {pin.label}
          </Text>
        </View>
      )}
      {onPress ? (
        <Touchable label={label} hitSlop={(size.touch - PIN_SIZE) / 2} onPress={onPress} style={place}>
          <View style={styles.target} />
          {face}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} style={place}>
          {face}
        </View>
      )}
      {hidden.length > 0 && (
        <View aria-hidden style={[countBoxOf({ x, y }), styles.more]}>
          <Text bold variant="caption" color="onAccent" allowFontScaling={false}>
            {t('team.map.more', { count: hidden.length })}
          </Text>
        </View>
      )}
    </>
  );
}

const floating = { borderRadius: radius.pill, pointerEvents: 'none', position: 'absolute' };

const styles = StyleSheet.create({
  pin: { ...shadows.card, borderRadius: radius.pill, position: 'absolute' },
  // Browsers know no hitSlop.
  target: { inset: (PIN_SIZE - size.touch) / 2, position: 'absolute' },
  label: {
    ...floating,
    ...shadows.card,
    alignItems: 'center',
    backgroundColor: colors.card,
    justifyContent: 'center',
    paddingHorizontal: 4,
  },
  more: { ...floating, backgroundColor: colors.darkBar, paddingHorizontal: 4, width: 'auto', zIndex: 1 },
});
