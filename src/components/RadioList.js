import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../styles/theme';
import { Column } from './Column';
import { Field } from './Field';
import { Option } from './Option';

/** One of a few `{value, label, detail}` options that each need a sentence. */
export function RadioList({ label, hint, error, options, value, onChange }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Column gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Option
            key={option.value}
            role="radio"
            label={option.label}
            detail={option.detail}
            disabled={option.disabled}
            value={option.value === value}
            onChange={() => onChange(option.value)}
            style={[styles.option, option.value === value && styles.chosen]}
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
