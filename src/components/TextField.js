import { use } from 'react';
import { SubmitContext } from '../context/SubmitContext';
import { Field } from './Field';
import { Input } from './Input';

/** A labelled text box. Like every control here, it takes `value` and calls `onChange` with the new one. */
export function TextField({ label, hint, error, value, onChange, style, ...props }) {
  const submit = use(SubmitContext);
  // The field keeps the focus, so that what is refused can be corrected at once.
  const onEnter = submit && !props.multiline && { onSubmitEditing: () => submit(), blurOnSubmit: false };
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Input
        label={label}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        {...onEnter}
        {...props}
      />
    </Field>
  );
}
