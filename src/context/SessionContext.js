import { createContext, use, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createSession } from '../services/api/session';
import { useDevice } from './DeviceContext';

const SessionContext = createContext(null);

/**
 * `{personId, orgId, role, api, failed}` and the ways to change them: `signIn`, `selectOrg`, `signOut`.
 * `endedRole` is that of a session which the server has just refused.
 */
export const useSession = () => use(SessionContext);

export function SessionProvider({ children }) {
  const device = useDevice();
  const [session] = useState(() => createSession(device));
  const [startFault, setStartFault] = useState(null);
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const value = useMemo(() => ({ ...session, ...state }), [session, state]);

  useEffect(() => {
    session.start().catch(setStartFault);
  }, [session]);

  if (startFault) throw startFault;
  return state && <SessionContext value={value}>{children}</SessionContext>;
}
