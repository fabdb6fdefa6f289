import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, focusRing, inputBox, space, type } from '../styles/theme';

// On iOS these have no key that closes them, and get one only from an `enterKeyHint`.
const NUMBER_PADS = ['numeric', 'decimal', 'tel'];

/** A bare text box, with room `before` and `after` the text. Other props are TextInput's. */
export function Input({ label, invalid, before, after, boxStyle, style, onFocus, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  const track = (isFocused, listener) => (event) => {
    setFocused(isFocused);
    listener?.(event);
  };

  return (
    <View style={[styles.box, boxStyle, invalid && styles.invalid, focused && styles.focused]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        enterKeyHint={NUMBER_PADS.includes(props.inputMode) ? 'done' : undefined}
        placeholderTextColor={colors.secondary}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: inputBox,
  invalid: { borderColor: colors.danger },
  focused: focusRing,
  input: { alignSelf: 'stretch', color: colors.text, flex: 1, fontSize: type.body.fontSize, minWidth: 0, padding: 0 },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});
