import { minorDigits, toMajor, toMinor } from '../../domain/money';
import { readTypedNumber } from '../utils/typedNumber';
import { NumberField } from './NumberField';
import { Text } from './Text';

/** A NumberField for an amount of `currency`, whose value is in minor units. */
export function MoneyField({ currency, ...props }) {
  const digits = minorDigits(currency);

  function read(typed) {
    // Where money has three decimals, "1.250" is no thousand.
    const isDecimal = digits === 3 && readTypedNumber(typed).problem === 'unclear_number';
    const { value, problem } = readTypedNumber(isDecimal ? `${typed.trim()}0` : typed);
    if (problem || value === null) return { value, problem };
    const minor = toMinor(value, currency);
    return toMajor(minor, currency) === value ? { value: minor } : { problem: 'too_precise' };
  }

  const unit = (
    <Text variant="small" color="secondary">
      {currency}
    </Text>
  );
  const write = (minor) => toMajor(minor, currency).toFixed(digits);
  return <NumberField inputMode="decimal" after={unit} read={read} write={write} {...props} />;
}
