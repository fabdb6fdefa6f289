import { StyleSheet } from 'react-native';
import { useRadioKeys } from '../hooks/useRadioKeys';
import { colors, radius, space } from '../styles/theme';
import { Column } from './Column';
import { Field } from './Field';
import { Option } from './Option';

/** One of a few `{value, label, detail}` options that each need a sentence. With `many`, any of them, as a list. */
export function RadioList({ label, hint, error, options, many, value, onChange }) {
  const isChosen = (option) => (many ? value.includes(option.value) : option.value === value);
  const toggled = (pressed) => options.filter((option) => isChosen(option) !== (option === pressed));
  const choose = (pressed) => onChange(many ? toggled(pressed).map((option) => option.value) : pressed.value);
  const keysOf = useRadioKeys(options, isChosen);

  return (
    <Field label={label} hint={hint} error={error}>
      <Column gap="sm" role={many ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option, index) => (
          <Option
            key={option.value}
            role={many ? 'checkbox' : 'radio'}
            label={option.label}
            detail={option.detail}
            disabled={option.disabled}
            value={isChosen(option)}
            onChange={() => choose(option)}
            style={[styles.option, isChosen(option) && styles.chosen]}
            {...(!many && keysOf(index))}
          />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent },
});
