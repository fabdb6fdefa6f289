import { FlatList } from 'react-native';
import { useSearch } from '../hooks/useSearch';
import { NoMatches } from './NoMatches';
import { Option } from './Option';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const textOf = ({ label, detail = '' }) => `${label} ${detail}`;

/** A choice among many `{value, label, detail}` options, made by searching. Enter takes the first match. */
export function SearchSheet({ title, options, value, onChange, onClose }) {
  const { query, setQuery, matches } = useSearch(options, textOf);

  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchField
        autoFocus
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => matches[0] && choose(matches[0])}
      />
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={NoMatches}
        renderItem={({ item }) => (
          <Option
            role="radio"
            label={item.label}
            detail={item.detail}
            value={item.value === value}
            onChange={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}
