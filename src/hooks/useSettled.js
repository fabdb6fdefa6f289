import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** `value` once it has stopped changing, so that typing makes one request rather than one a letter. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
