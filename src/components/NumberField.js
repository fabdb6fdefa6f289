import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedNumber } from '../utils/typedNumber';
import { TextField } from './TextField';

/** A TextField whose value is a number: null while it is empty, and NaN while its text cannot be read as one. */
export function NumberField({ value, onChange, error, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(value ?? ''));
  const { problem } = readTypedNumber(text);

  function change(typed) {
    const read = readTypedNumber(typed);
    setText(typed);
    onChange(read.problem ? NaN : read.value);
  }

  const message = error && problem ? t(`inputs.${problem}`) : error;
  return <TextField inputMode="numeric" {...props} value={text} onChange={change} error={message} />;
}
