import { useRowDrafts } from '../../../hooks/useCellEditor';
import { withFigures } from '../../../utils/planCells';
import { figuresOf } from './figures';

/** A SKU's figures as they will be once its `drafts` are saved, so that the gap follows each keystroke. */
export function useSkuFigures(stored, { page }, editor) {
  const drafts = useRowDrafts(editor, stored.sku) ?? {};
  const readable = Object.values(drafts).filter(({ problem }) => !problem);
  const sku = withFigures(stored, readable);
  return { sku, drafts, ...figuresOf(sku, page) };
}
