import { useState } from 'react';

/** A Set of every key that has been among `keys` since `scope` last changed, so that a row does not vanish mid-typing. */
export function useHeld(scope, keys) {
  const [held, setHeld] = useState({ scope, keys: new Set() });
  if (held.scope !== scope) setHeld({ scope, keys: new Set(keys) });
  else if (keys.some((key) => !held.keys.has(key))) setHeld({ scope, keys: new Set([...held.keys, ...keys]) });
  return held.keys;
}
