import { useState } from 'react';
import { Platform } from 'react-native';
import { readCoordinate, readPosition } from '../utils/typedPosition';
import { TextField } from './TextField';

// The number pads of iOS have no minus sign.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** A latitude or longitude: null while empty, NaN while unreadable. A pair pasted from a map goes to `onPosition`. */
export function CoordinateField({ value = null, onChange, onPosition, ...props }) {
  const [typed, setTyped] = useState('');
  const text = Object.is(readCoordinate(typed), value) ? typed : String(value ?? '');

  function change(next) {
    const pasted = Math.abs(next.length - text.length) > 1 && readPosition(next);
    setTyped(pasted ? '' : next);
    if (pasted) onPosition(pasted);
    else onChange(readCoordinate(next));
  }

  return <TextField keyboardType={KEYBOARD} autoCorrect={false} {...props} value={text} onChange={change} />;
}
