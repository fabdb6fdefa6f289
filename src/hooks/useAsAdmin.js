import { useSession } from '../context/SessionContext';
import { useOrganisations, useSelectOrg } from './useAccount';

/**
 * The props of a button that opens the path `landOn` as this organisation's admin. It is false for someone who is not
 * one, and undefined until that is known.
 */
export function useAsAdmin(label, landOn) {
  const { orgId } = useSession();
  const select = useSelectOrg();
  const isAdmin = useOrganisations().data?.orgs.some(({ id, role }) => id === orgId && role === 'admin');
  return isAdmin && { label, busy: select.isPending, onPress: () => select.mutate({ orgId, role: 'admin', landOn }) };
}
