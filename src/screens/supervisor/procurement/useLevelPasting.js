import { useTranslation } from 'react-i18next';
import { LEVELS } from '../../../../domain/procurement';
import { useBlockPaste } from '../../../hooks/useBlockPaste';
import { useBulkEntry } from '../../../hooks/useBulkEntry';
import { readQty } from '../../../utils/typedQty';
import { idOf } from './useShownStock';

/** Spreads a pasted block over the minimums and targets, from the focused cell. */
export function useLevelPasting({ rows, editor, focus }) {
  const { t } = useTranslation();
  const { enter } = useBulkEntry(editor);

  function spread(lines, corner) {
    const levels = LEVELS.slice(LEVELS.indexOf(corner.column));
    const entries = lines
      .filter((line) => line.sku)
      .flatMap(({ sku: product, texts }) =>
        texts.slice(0, levels.length).map((text, at) => ({ row: idOf(product), column: levels[at], ...readQty(text) })),
      );
    const leftOut = lines.flatMap(({ texts }) => texts).length - entries.length;
    const done = t('cells.paste.done', { count: entries.length });
    editor.leave(corner);
    enter(entries, leftOut > 0 ? `${done} ${t('procurement.stock.leftOut', { count: leftOut })}` : done);
  }

  useBlockPaste({ rows, keyOf: idOf, focus, spread });
}
