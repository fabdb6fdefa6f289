import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useFeedback } from '../context/FeedbackContext';
import { placeBlock, readPastedBlock } from '../utils/pastedBlock';

/** Calls `spread(lines, corner)` when a block of cells is pasted into a grid. `lines` are placeBlock's, over `rows`. */
export function useBlockPaste({ rows, keyOf, focus, spread }) {
  const { t } = useTranslation();
  const { watchPaste } = useDevice();
  const { toast } = useFeedback();

  const paste = useEffectEvent((pasted) => {
    const corner = focus.focused();
    const block = corner ? readPastedBlock(pasted) : [];
    if (block.flat().length <= 1) return false;

    const top = rows.findIndex((row) => keyOf(row) === corner.row);
    const lines = placeBlock(block, rows, top);
    if (lines) spread(lines, corner);
    else toast(t('cells.paste.headings'), { tone: 'danger' });
    return true;
  });

  useEffect(() => watchPaste?.((pasted) => paste(pasted)), [watchPaste]);
}
