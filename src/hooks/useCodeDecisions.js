import { useState } from 'react';
import { useWrite } from './useWrite';

/**
 * What to do with a report's unknown codes, each as `{action, product}`. A decision shows at once, without waiting for
 * the preview of a large file to be worked out again, and is taken back if it cannot be saved.
 */
export function useCodeDecisions(reportId) {
  const path = `/reports/${reportId}/codes`;
  const write = useWrite((api, codes) => api.put(path, { codes }), { inline: true, queue: path });
  const [made, setMade] = useState(new Map());
  const decisionOn = (unknown) => made.get(unknown.code) ?? unknown;

  function show(unknowns, decisionFor) {
    setMade((earlier) => new Map([...earlier, ...unknowns.map((unknown) => [unknown.code, decisionFor(unknown)])]));
  }
  function decide(unknowns, decision) {
    show(unknowns, () => decision);
    const codes = unknowns.map(({ code }) => ({ code, action: decision.action, productId: decision.product?.id }));
    write.mutateAsync(codes).catch(() => show(unknowns, decisionOn));
  }
  return { decide, decisionOn, saving: write.isPending, error: write.error };
}
