import { createContext, use, useCallback, useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/calendar';
import { formatAge } from '../utils/format';
import { Notice } from './Notice';

const OuterNotice = createContext(null);

/**
 * Says above its children that they were read at `readAt` and, for some `cause`, could not be refreshed. Nothing without
 * a cause. One inside another that shows leaves the word to that one, which gives the age of the oldest.
 */
export function StaleNotice({ cause, readAt, children, ...notice }) {
  const { t } = useTranslation();
  const joinOuter = use(OuterNotice);
  const [inner, setInner] = useState([]);

  const join = useCallback((read) => {
    setInner((reads) => [...reads, read]);
    return () => setInner((reads) => reads.filter((other) => other !== read));
  }, []);
  useEffect(() => (cause ? joinOuter?.({ readAt }) : undefined), [cause, joinOuter, readAt]);

  const [, growOlder] = useReducer((minutes) => minutes + 1, 0);
  useEffect(() => {
    if (!cause) return undefined;
    const timer = setInterval(growOlder, MINUTE_MS);
    return () => clearInterval(timer);
  }, [cause]);

  const age = cause && !joinOuter && formatAge(Math.min(readAt, ...inner.map((read) => read.readAt)));
  return (
    <OuterNotice value={age ? join : joinOuter}>
      {age && <Notice tone="warning" message={t(`reading.withAge.${cause}`, { age })} {...notice} />}
      {children}
    </OuterNotice>
  );
}
