import { Field } from './Field';
import { Input } from './Input';

/** A labelled text box. Like every control here, it takes `value` and calls `onChange` with the new one. */
export function TextField({ label, hint, error, value, onChange, style, ...props }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input label={label} invalid={Boolean(error)} value={value ?? ''} onChangeText={onChange} {...props} />
    </Field>
  );
}
