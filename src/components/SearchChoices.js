import { useSearch } from '../hooks/useSearch';
import { RadioRows } from './RadioRows';
import { SearchField } from './SearchField';

const textOf = ({ label, detail = '' }) => `${label} ${detail}`;

/** A search box over the options that match it. Enter takes the first match. */
export function SearchChoices({ label, options, value, onChange }) {
  const { query, setQuery, matches } = useSearch(options, textOf);

  return (
    <>
      <SearchField
        autoFocus
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => matches[0] && onChange(matches[0].value)}
      />
      <RadioRows label={label} options={matches} value={value} onChange={onChange} />
    </>
  );
}
