import { useTranslation } from 'react-i18next';
import { NumberCell } from '../../../components/NumberCell';
import { formatMonth } from '../../../utils/format';
import { figureIn, formatEntry, isStockColumn, readEntry } from '../../../utils/planCells';
import { useBulkEntry } from './useBulkEntry';

/** A month's plan or the opening stock, to type in. `line` is from useSkuFigures. */
export function PlanCell({ line: { sku, drafts }, column, sheet: { view, editor, focus, dense } }) {
  const { t } = useTranslation();
  const { undo } = useBulkEntry(editor);
  const cell = { row: sku.sku, column };
  const draft = drafts[column];
  const label = isStockColumn(column)
    ? t('plans.stockCell', { sku: sku.sku })
    : t('plans.planCell', { sku: sku.sku, month: formatMonth(column) });

  return (
    <NumberCell
      ref={(input) => focus.register(cell, input)}
      label={label}
      dense={dense}
      text={draft?.open || draft?.problem ? draft.text : formatEntry(figureIn(sku, column), sku, view.measure)}
      state={draft?.state}
      typing={Boolean(draft?.open)}
      onType={(text) => editor.type({ ...cell, ...readEntry(text, sku, view.measure) })}
      onLeave={() => editor.leave(cell)}
      onRevert={() => editor.revert(cell)}
      onUndo={() => undo()}
      onMove={(direction) => focus.move(cell, direction)}
    />
  );
}
