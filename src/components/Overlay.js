import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayoutProvider, useHoldLayout } from '../context/LayoutContext';
import { colors, radius, shadows, space } from '../styles/theme';
import { OverlayFocus } from './OverlayFocus';
import { SharedModal } from './SharedModal';
import { ToastOutlet } from './ToastOutlet';

const sharesModal = Platform.OS === 'ios';
// The browser's Modal focuses the first thing that has any tab index, even a negative one.
const UNFOCUSABLE = Platform.select({ web: null, default: -1 });

/**
 * A white panel over a scrim, shown for as long as it is mounted: centred, or `docked` to the bottom edge.
 * With `holdOpen`, a stray tap on the scrim does not close it and lose what was typed.
 */
export function Overlay({ label, docked, holdOpen, onClose, style, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // If a tablet is turned, a new layout beneath would unmount whatever opened this, and lose what was typed.
  useHoldLayout();

  const overlay = (
    <Modal
      isVisible
      coverScreen={!sharesModal}
      aria-label={label}
      animationIn="fadeIn"
      animationInTiming={120}
      backdropOpacity={1}
      backdropTransitionInTiming={120}
      customBackdrop={
        <Pressable aria-hidden tabIndex={UNFOCUSABLE} onPress={holdOpen ? undefined : onClose} style={styles.scrim} />
      }
      deviceWidth={width}
      deviceHeight={height}
      onBackButtonPress={onClose}
      statusBarTranslucent
      style={[
        styles.modal,
        { paddingTop: insets.top + space.gutter, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, docked ? styles.bottom : styles.centre]}>
        <View
          style={[styles.panel, style, docked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating]}
        >
          <LayoutProvider>{children}</LayoutProvider>
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
  return (
    <>
      <OverlayFocus />
      {sharesModal ? <SharedModal>{overlay}</SharedModal> : overlay}
    </>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  scrim: { backgroundColor: colors.scrim, cursor: 'auto', flex: 1 },
  stage: { alignItems: 'center', flex: 1, pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', paddingHorizontal: space.gutter },
  bottom: { justifyContent: 'flex-end' },
  panel: {
    backgroundColor: colors.card,
    borderRadius: radius.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    ...shadows.floating,
  },
  floating: { marginBottom: space.gutter },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, maxWidth: '100%' },
});
