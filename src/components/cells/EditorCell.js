import { useBulkEntry } from '../../hooks/useBulkEntry';
import { NumberCell } from '../NumberCell';

/** A NumberCell tied to a cell editor. It shows `text` unless its `draft` is typed in, and `read(text)` gives an entry. */
export function EditorCell({ cell, draft, text, read, sheet: { editor, focus, dense }, ...props }) {
  const { undo } = useBulkEntry(editor);
  return (
    <NumberCell
      ref={(input) => focus.register(cell, input)}
      dense={dense}
      text={draft?.open || draft?.problem ? draft.text : text}
      state={draft?.state}
      typing={Boolean(draft?.open)}
      onType={(typed) => editor.type({ ...cell, ...read(typed) })}
      onLeave={() => editor.leave(cell)}
      onRevert={() => editor.revert(cell)}
      onUndo={() => undo()}
      onMove={(direction) => focus.move(cell, direction)}
      {...props}
    />
  );
}
