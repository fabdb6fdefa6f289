import { Column } from '../../../components/Column';
import { Pager } from '../../../components/Pager';
import { EditorLine } from './EditorLine';
import { useQtyFocus } from './useQtyFocus';

const PAGE_SIZE = 15;

export function EditorLines({ edits, currency, start: wanted, onTurn }) {
  const total = edits.entries.length;
  const start = Math.min(wanted, Math.floor((total - 1) / PAGE_SIZE) * PAGE_SIZE);
  const page = edits.entries.slice(start, start + PAGE_SIZE);
  const focus = useQtyFocus(page);

  return (
    <>
      <Column role="list" gap="md">
        {page.map((entry) => (
          <EditorLine key={entry.productId} {...entry} changes={edits.changes} currency={currency} focus={focus} />
        ))}
      </Column>
      <Pager start={start} pageSize={PAGE_SIZE} total={total} onTurn={onTurn} />
    </>
  );
}
