import { createContext, use } from 'react';

export const SyncContext = createContext(null);

/** The agent's `{store, engine, syncNow, syncSoon}`. Null in every other role. */
export const useFieldWork = () => use(SyncContext);
