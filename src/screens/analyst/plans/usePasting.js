import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { later, monthRange } from '../../../../domain/calendar';
import { useDevice } from '../../../context/DeviceContext';
import { formatMonth } from '../../../utils/format';
import { isStockColumn, monthOfColumn, readEntry } from '../../../utils/planCells';
import { readPastedBlock } from '../../../utils/typedNumber';
import { useBulkEntry } from './useBulkEntry';

/** Spreads a pasted block from the focused cell: down the SKUs shown, and on into later months. */
export function usePasting({ skus, view, editor, focus }) {
  const { t } = useTranslation();
  const { watchPaste } = useDevice();
  const { enter } = useBulkEntry(editor);

  const paste = useEffectEvent((pasted) => {
    const corner = focus.focused();
    const block = corner ? readPastedBlock(pasted) : [];
    const cellCount = block.flat().length;
    if (cellCount <= 1) return false;

    const months = monthRange(monthOfColumn(corner.column), view.lastMonth);
    const columns = isStockColumn(corner.column) ? [corner.column, ...months] : months;
    const top = skus.findIndex(({ sku }) => sku === corner.row);
    const entries = skus.slice(top, top + block.length).flatMap((sku, line) => {
      const texts = block[line].slice(0, columns.length);
      return texts.map((text, at) => ({ row: sku.sku, column: columns[at], ...readEntry(text, sku, view.measure) }));
    });

    const lastMonth = entries.map(({ column }) => monthOfColumn(column)).reduce(later);
    const said = [
      t('plans.paste.done', { count: entries.length }),
      lastMonth > view.page.to && t('plans.paste.beyond', { month: formatMonth(lastMonth) }),
      cellCount > entries.length && t('plans.paste.leftOut', { count: cellCount - entries.length }),
    ];
    editor.leave(corner);
    enter(entries, said.filter(Boolean).join(' '));
    return true;
  });

  useEffect(() => watchPaste?.((pasted) => paste(pasted)), [watchPaste]);
}
