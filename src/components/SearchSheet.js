import { SearchChoices } from './SearchChoices';
import { Sheet } from './Sheet';

/** A choice among many `{value, label, detail}` options, made by searching. */
export function SearchSheet({ title, options, value, onChange, onClose }) {
  function choose(chosen) {
    onClose();
    onChange(chosen);
  }

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <SearchChoices label={title} options={options} value={value} onChange={choose} />
    </Sheet>
  );
}
