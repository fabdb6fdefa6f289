import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, focusRing, inputBox, pill } from '../styles/theme';
import { Button } from './Button';
import { Field } from './Field';
import { Icon } from './Icon';
import { OptionPicker } from './OptionPicker';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LONGEST_PICKER = 25;

/**
 * A choice among `{value, label, detail}` options: the platform's picker for a few, a search for many.
 * It is a form field, or with `chip` a filter pill that turns blue once it narrows anything (its value is set).
 * `text` replaces the chosen option's label on its face.
 */
export function Select({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  chip,
  icon,
  text,
  searchable = options.length > LONGEST_PICKER,
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [focused, setFocused] = useState(false);
  const choice = { options, value, onChange };
  const close = () => setOpen(false);

  const chosen = options.find((option) => option.value === value)?.label;
  const shown = text ?? chosen;
  const narrowing = chip && value !== undefined && value !== null;
  const color = chip ? (narrowing ? 'onAccent' : 'onQuiet') : shown ? 'text' : 'secondary';
  const box = [chip ? styles.chip : styles.field, narrowing && styles.narrowing, error && styles.invalid];
  const face = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text aria-hidden variant={chip ? 'small' : 'body'} bold={narrowing} color={color} lines={1} style={styles.text}>
        {shown ?? t('choice.placeholder')}
      </Text>
      <Icon name="chevron-down" size={16} color={color} />
    </>
  );

  // Browsers and Android open their own list from an unseen picker over the face. The iOS one is a wheel, so needs a sheet.
  const control =
    searchable || Platform.OS === 'ios' ? (
      <Touchable
        label={shown ? t('choice.named', { label, value: chosen ?? shown }) : label}
        onPress={() => setOpen(true)}
        activeColor={chip ? (narrowing ? colors.accentPressed : colors.hairline) : colors.page}
        style={box}
      >
        {face}
      </Touchable>
    ) : (
      <View style={[box, focused && styles.focused]}>
        {face}
        <OptionPicker
          label={label}
          {...choice}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.unseen}
        />
      </View>
    );

  return (
    <>
      {chip ? (
        control
      ) : (
        <Field label={label} hint={hint} error={error}>
          {control}
        </Field>
      )}
      {open && searchable && <SearchSheet title={label} {...choice} onClose={close} />}
      {open && !searchable && (
        <Sheet title={label} onClose={close} footer={<Button label={t('actions.done')} onPress={close} />}>
          <OptionPicker label={label} {...choice} itemStyle={styles.wheel} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: inputBox,
  chip: pill,
  narrowing: { backgroundColor: colors.accent },
  invalid: { borderColor: colors.danger },
  focused: { ...focusRing, outlineOffset: 1 },
  text: { flexGrow: 1 },
  unseen: {
    cursor: 'pointer',
    fontSize: 16,
    height: '100%',
    left: 0,
    // Android's screen reader passes over a view that is wholly transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    position: 'absolute',
    top: 0,
    width: '100%',
  },
  wheel: { color: colors.text },
});
