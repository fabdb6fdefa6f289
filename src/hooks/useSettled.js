import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** `value` once it has stopped changing, so that typing makes one request rather than one a letter. */
export function useSettled(value, pauseMs = PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
