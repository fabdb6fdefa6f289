import { useSearch } from '../hooks/useSearch';
import { toggled } from '../utils/toggled';
import { CheckList } from './CheckList';
import { SearchField } from './SearchField';

const textOf = ({ label, detail, keywords }) => [label, detail, keywords].join(' ');

/** A CheckList under a search. `value` lists what is ticked, and "Select all" acts on what the search finds. */
export function SearchCheckList({ searchLabel, rows, value, onChange, ...list }) {
  const { query, setQuery, matches } = useSearch(rows, textOf);
  const ticked = new Set(value);

  function setAll(on) {
    const shown = new Set(matches.map((row) => row.value));
    const others = value.filter((each) => !shown.has(each));
    onChange(on ? [...others, ...shown] : others);
  }
  const ticks = {
    has: (each) => ticked.has(each),
    toggle: (each) => onChange(toggled(value, each)),
    count: value.length,
    all: matches.every((row) => ticked.has(row.value)),
    setAll,
  };

  return (
    <>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      <CheckList rows={matches} ticks={ticks} {...list} />
    </>
  );
}
