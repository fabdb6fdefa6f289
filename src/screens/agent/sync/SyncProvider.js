import { useSession } from '../../../context/SessionContext';
import { AgentStore } from './AgentStore';

/** Only an agent has a database on the device, so every other role can keep many browser tabs open. */
export function SyncProvider({ children }) {
  const { role, token } = useSession();
  return role === 'agent' ? <AgentStore key={token}>{children}</AgentStore> : children;
}
