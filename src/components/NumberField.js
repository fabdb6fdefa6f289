import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedNumber } from '../utils/typedNumber';
import { TextField } from './TextField';

/** A TextField whose value is a number: null while it is empty, and NaN while its text cannot be read as one. */
export function NumberField({ value, onChange, error, read = readTypedNumber, write = String, ...props }) {
  const { t } = useTranslation();
  const [text, setText] = useState(Number.isFinite(value) ? write(value) : '');
  const { problem } = read(text);

  function change(typed) {
    const reading = read(typed);
    setText(typed);
    onChange(reading.problem ? NaN : reading.value);
  }

  const message = error && problem ? t(`inputs.${problem}`) : error;
  return <TextField inputMode="numeric" {...props} value={text} onChange={change} error={message} />;
}
