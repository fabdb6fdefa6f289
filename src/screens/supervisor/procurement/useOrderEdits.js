import { useEffect, useState } from 'react';
import { inWholeCases, suggestedQty } from '../../../../domain/procurement';
import { useKept } from '../../../hooks/useKept';
import { useProductsOf } from '../../../hooks/useProcurement';
import { readQty } from '../../../utils/typedQty';

const NO_EDITS = { texts: {}, dropped: [], added: [] };

function createChanges(setEdits) {
  const change = (partOf) => setEdits((edits) => ({ ...(edits ?? NO_EDITS), ...partOf(edits ?? NO_EDITS) }));
  const typeMany = (typed) => change(({ texts }) => ({ texts: { ...texts, ...typed } }));
  return {
    typeMany,
    type: (productId, text) => typeMany({ [productId]: text }),
    add(product) {
      const draftQty = suggestedQty(product) || product.unitsPerCase || 1;
      change(({ added }) => ({ added: [{ ...product, draftQty }, ...added] }));
    },
    drop: (productId) =>
      change(({ texts, dropped, added }) => ({
        texts: { ...texts, [productId]: undefined },
        dropped: [...dropped, productId],
        added: added.filter((product) => product.productId !== productId),
      })),
  };
}

/**
 * An order's `entries`: its `lines`, each starting at its `draftQty` or `suggestedQty`, as the user has changed them.
 * The changes are kept under the order's id until they are `reset`, so leaving the screen loses nothing.
 */
export function useOrderEdits(id, supplier, lines) {
  const [kept, keep] = useKept(`purchase ${id}`);
  const [edits, setEdits] = useState(kept);
  const { texts, dropped, added } = edits ?? NO_EDITS;

  const [changes] = useState(() => createChanges(setEdits));
  useEffect(() => {
    if (edits) keep(edits);
  }, [edits, keep]);

  // An added product is kept as it was then. Since, it may have been repriced, archived or given another supplier.
  const { products = added } = useProductsOf(supplier, { enabled: added.length > 0 });
  const present = added.flatMap(({ productId, draftQty }) =>
    products.filter((product) => product.productId === productId).map((product) => ({ ...product, draftQty })),
  );

  const replaced = new Set([...dropped, ...added.map(({ productId }) => productId)]);
  const entries = [...present, ...lines.filter(({ productId }) => !replaced.has(productId))].map((product) => {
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
    changes.typeMany(Object.fromEntries(rounded));
  }

  function reset() {
    setEdits(null);
    keep(null);
  }

  return { entries, changes, isEdited: Boolean(edits), hasLooseUnits: loose.length > 0, roundToCases, reset };
}
