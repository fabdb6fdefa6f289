import { useTranslation } from 'react-i18next';
import { later, monthRange } from '../../../../domain/calendar';
import { useBlockPaste } from '../../../hooks/useBlockPaste';
import { useBulkEntry } from '../../../hooks/useBulkEntry';
import { formatMonth } from '../../../utils/format';
import { isStockColumn, monthOfColumn, readEntry } from '../../../utils/planCells';

function entriesFor(lines, corner, { lastMonth, measure }) {
  const months = monthRange(monthOfColumn(corner.column), lastMonth);
  const columns = isStockColumn(corner.column) ? [corner.column, ...months] : months;
  return lines.flatMap(({ sku, texts }) => {
    const fitting = sku ? texts.slice(0, columns.length) : [];
    return fitting.map((text, at) => ({ row: sku.sku, column: columns[at], ...readEntry(text, sku, measure) }));
  });
}

/** Spreads a pasted block from the focused cell: over the SKUs shown, and on into later months. */
export function usePasting({ skus, view, editor, focus }) {
  const { t } = useTranslation();
  const { enter } = useBulkEntry(editor);

  function spread(lines, corner) {
    const entries = entriesFor(lines, corner, view);
    const leftOut = lines.flatMap(({ texts }) => texts).length - entries.length;
    const lastMonth = entries.map(({ column }) => monthOfColumn(column)).reduce(later, view.page.to);
    const said = [
      t('cells.paste.done', { count: entries.length }),
      lastMonth > view.page.to && t('plans.paste.beyond', { month: formatMonth(lastMonth) }),
      leftOut > 0 && t('plans.paste.leftOut', { count: leftOut }),
    ];
    editor.leave(corner);
    enter(entries, said.filter(Boolean).join(' '));
  }

  useBlockPaste({ rows: skus, keyOf: ({ sku }) => sku, focus, spread });
}
