import { useRadioKeys } from '../hooks/useRadioKeys';
import { NoMatches } from './NoMatches';
import { Option } from './Option';
import { OptionList } from './OptionList';

/** One of any number of `{value, label, detail}` options, such as those that a search found. */
export function RadioRows({ label, options, value, onChange }) {
  // Tab enters at the first: the chosen one may be too far down to be drawn.
  const keysOf = useRadioKeys(options);

  return (
    <OptionList
      role="radiogroup"
      label={label}
      options={options}
      ListEmptyComponent={NoMatches}
      renderOption={(option, index) => (
        <Option
          role="radio"
          label={option.label}
          detail={option.detail}
          value={option.value === value}
          onChange={() => onChange(option.value)}
          {...keysOf(index)}
        />
      )}
    />
  );
}
