import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, size, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ABOVE_TAB_BAR = 88;
const TAB_BAR = 64;

const clearanceOf = (footer) => (footer ? footer.height + (footer.isTab ? TAB_BAR : 0) + space.md : 0);

/** It stands above the screen's `footer`, and `atTop` keeps it off the buttons of a sheet. */
export function Toast({ message, tone = 'success', action, footer, atTop, onDone }) {
  const insets = useSafeAreaInsets();
  const failed = tone === 'danger';
  const place = atTop
    ? { top: insets.top + space.sm }
    : { bottom: insets.bottom + Math.max(ABOVE_TAB_BAR, clearanceOf(footer)) };

  useEffect(() => {
    const timer = setTimeout(onDone, action || failed ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [onDone, action, failed]);

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  function act() {
    onDone();
    action.onPress();
  }

  return (
    <View style={[styles.stage, place]}>
      <Row
        role={failed ? 'alert' : 'status'}
        aria-live="polite"
        gap="md"
        style={[styles.toast, !action && styles.passive]}
      >
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} color={failed ? 'dangerTint' : 'successTint'} />
        <Text variant="small" color="onAccent" style={styles.message}>
          {message}
        </Text>
        {action && <Button small variant="secondary" label={action.label} onPress={act} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    justifyContent: 'center',
    left: space.gutter,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.gutter,
  },
  toast: {
    backgroundColor: colors.darkBar,
    borderRadius: radius.card,
    flexShrink: 1,
    maxWidth: size.form,
    minHeight: size.control,
    padding: space.sm,
    paddingLeft: space.lg,
    ...shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  // In a browser, a long word would otherwise push the action out.
  message: { marginRight: space.sm, minWidth: 0 },
});
