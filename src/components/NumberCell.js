import { useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, size, space, type } from '../styles/theme';
import { Icon } from './Icon';
import { Input } from './Input';

const MARKS = {
  waiting: { name: 'ellipsis-horizontal-circle', color: 'outline' },
  saving: { name: 'ellipsis-horizontal-circle', color: 'outline' },
  saved: { name: 'checkmark-circle', color: 'success' },
  invalid: { name: 'alert-circle', color: 'danger', tint: colors.dangerTint },
  failed: { name: 'cloud-offline', color: 'danger', tint: colors.dangerTint },
  conflict: { name: 'people-circle', color: 'warning', tint: colors.warningTint },
};

function moveFor({ key, shiftKey, target: { selectionStart, selectionEnd, value } }) {
  if (key === 'Tab') return shiftKey ? 'previous' : 'next';
  if (key === 'Enter') return shiftKey ? 'up' : 'down';
  if (shiftKey) return null;
  if (key === 'ArrowLeft') return selectionStart === 0 ? 'left' : null;
  if (key === 'ArrowRight') return selectionEnd === value.length ? 'right' : null;
  return { ArrowUp: 'up', ArrowDown: 'down' }[key];
}

const LONG_FIGURE = 8;
const VERY_LONG_FIGURE = 11;
const inBrowser = Platform.OS === 'web';

/**
 * A number that is edited in place, as in a spreadsheet. `state` is its draft's, and `typing` holds from the first
 * keystroke until `onLeave`. `onMove(direction)` answers whether there was a cell to move to. A `dense` cell is
 * flat, for a table's column.
 */
export function NumberCell({ ref, text, state, typing, dense, onType, onLeave, onRevert, onUndo, onMove, ...props }) {
  const input = useRef(null);
  const mark = MARKS[state];
  const isLong = text.length > LONG_FIGURE;
  useImperativeHandle(ref, () => input.current, []);

  // A cell that scrolls out of a long list is removed without ever losing focus.
  const leave = useEffectEvent(() => onLeave());
  useEffect(() => () => leave(), []);

  useLayoutEffect(() => {
    if (inBrowser && !typing && input.current.isFocused()) input.current.select();
  }, [text, typing]);

  function onKeyPress(event) {
    const move = moveFor(event);
    if (event.key === 'Escape') onRevert();
    else if (event.key === 'z' && (event.ctrlKey || event.metaKey)) {
      event.preventDefault();
      (typing ? onRevert : onUndo)();
    } else if (move) {
      onLeave();
      if (onMove(move) || event.key !== 'Tab') event.preventDefault();
    }
  }

  function onSubmitEditing() {
    if (!onMove('down')) input.current.blur();
  }

  // In a browser selectTextOnFocus waits for a timer, and so would swallow a quick typist's first digit.
  const keys = inBrowser
    ? { onKeyPress, onFocus: () => input.current.select() }
    : { onSubmitEditing, selectTextOnFocus: true, submitBehavior: 'submit' };

  return (
    <Input
      ref={input}
      value={text}
      onChangeText={onType}
      onBlur={onLeave}
      invalid={Boolean(mark?.tint)}
      inputMode="decimal"
      enterKeyHint="next"
      autoComplete="off"
      autoCorrect={false}
      boxStyle={[
        styles.box,
        dense && styles.flat,
        isLong && styles.longBox,
        mark?.tint && { backgroundColor: mark.tint },
      ]}
      style={[
        styles.text,
        dense && styles.dense,
        isLong && styles.long,
        text.length > VERY_LONG_FIGURE && styles.veryLong,
      ]}
      after={
        mark && (
          <View style={styles.mark}>
            <Icon name={mark.name} color={mark.color} size={14} />
          </View>
        )
      }
      {...keys}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, minHeight: size.touch, paddingHorizontal: 0 },
  flat: { backgroundColor: colors.accentTint, borderColor: colors.clear, borderRadius: 0 },
  text: { fontVariant: ['tabular-nums'], fontWeight: '600', paddingHorizontal: space.sm, textAlign: 'right' },
  dense: { fontSize: type.small.fontSize, paddingLeft: 0 },
  // In a narrow column, nine digits take the gaps on either side.
  longBox: { alignSelf: 'center', minWidth: 76, width: '100%' },
  long: { fontSize: type.caption.fontSize, paddingLeft: 0, paddingRight: space.xs },
  veryLong: { letterSpacing: -0.8 },
  mark: { left: 2, pointerEvents: 'none', position: 'absolute', top: 2 },
});
