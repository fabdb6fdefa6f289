import { FlatList } from 'react-native';
import { useRadioKeys } from '../hooks/useRadioKeys';
import { useSearch } from '../hooks/useSearch';
import { NoMatches } from './NoMatches';
import { Option } from './Option';
import { SearchField } from './SearchField';

const textOf = ({ label, detail = '' }) => `${label} ${detail}`;

/** A search box over the options that match it. Enter takes the first match. */
export function SearchChoices({ label, options, value, onChange }) {
  const { query, setQuery, matches } = useSearch(options, textOf);
  const choose = (option) => onChange(option.value);
  // Tab enters at the first match: the chosen one may be too far down to be drawn.
  const keysOf = useRadioKeys(matches);

  return (
    <>
      <SearchField
        autoFocus
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => matches[0] && choose(matches[0])}
      />
      <FlatList
        role="radiogroup"
        aria-label={label}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatches}
        renderItem={({ item, index }) => (
          <Option
            role="radio"
            label={item.label}
            detail={item.detail}
            value={item.value === value}
            onChange={() => choose(item)}
            {...keysOf(index)}
          />
        )}
      />
    </>
  );
}
