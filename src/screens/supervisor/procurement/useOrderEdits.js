import { useState } from 'react';
import { inWholeCases, suggestedQty } from '../../../../domain/procurement';
import { useKept } from '../../../hooks/useKept';
import { readQty } from '../../../utils/typedQty';

const NO_EDITS = { texts: {}, dropped: [], added: [] };

/**
 * An order's `entries`: its `lines`, each starting at its `draftQty` or `suggestedQty`, as the user has changed them.
 * The changes are kept under the order's id until they are `reset`, so leaving the screen loses nothing.
 */
export function useOrderEdits(id, lines) {
  const [kept, keep] = useKept(`purchase ${id}`);
  const [edits, setEdits] = useState(kept);
  const { texts, dropped, added } = edits ?? NO_EDITS;

  function store(next) {
    setEdits(next);
    keep(next);
  }
  const change = (changes) => store({ texts, dropped, added, ...changes });

  const replaced = new Set([...dropped, ...added.map(({ productId }) => productId)]);
  const entries = [...added, ...lines.filter(({ productId }) => !replaced.has(productId))].map((product) => {
    const { productId, draftQty, suggestedQty: suggested } = product;
    const typed = texts[productId];
    return { productId, product, ...(typed === undefined ? { value: draftQty ?? suggested } : readQty(typed)) };
  });
  const loose = entries.filter(({ value, product }) => value && inWholeCases(value, product.unitsPerCase) !== value);

  function roundToCases() {
    const rounded = loose.map(({ productId, value, product }) => [
      productId,
      String(inWholeCases(value, product.unitsPerCase)),
    ]);
    change({ texts: { ...texts, ...Object.fromEntries(rounded) } });
  }

  return {
    entries,
    isEdited: Boolean(edits),
    hasLooseUnits: loose.length > 0,
    roundToCases,
    reset: () => store(null),
    type: (productId, text) => change({ texts: { ...texts, [productId]: text } }),
    add: (product) =>
      change({ added: [{ ...product, draftQty: suggestedQty(product) || product.unitsPerCase || 1 }, ...added] }),
    drop: (productId) =>
      change({
        texts: { ...texts, [productId]: undefined },
        dropped: [...dropped, productId],
        added: added.filter((product) => product.productId !== productId),
      }),
  };
}
