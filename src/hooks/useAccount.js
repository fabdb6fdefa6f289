import { useRef } from 'react';
import { FOUNDER_ROLE } from '../../domain/permissions';
import { useSession } from '../context/SessionContext';
import { toAccept, useReceivedInvitations } from './useLinks';
import { useRead } from './useRead';
import { useJoinInvitations } from './useUsers';
import { useWrite } from './useWrite';

/** The signed-in person, with their `role` and `org` (name, kind, timeZone, currency). */
export const useMe = () => useRead('/me', {}, { staleTime: 60_000 });

export const useOrganisations = () => useRead('/orgs');

/** Open invitations to the person's address: those to join, which have `roles`, and those to link. */
export const useWaitingInvitations = () =>
  [useJoinInvitations(), useReceivedInvitations()].flatMap(({ data }) => data?.invitations ?? []);

export const useRegions = () => useRead('/regions', {}, { staleTime: 'static', meta: { keep: false } });

export const useSaveProfile = () => useWrite((api, profile) => api.put('/me', profile), { inline: true });

export function useSelectOrg() {
  const { selectOrg } = useSession();
  return useWrite((api, choice) => selectOrg(choice));
}

export function useSignOutEverywhere() {
  const { signOutEverywhere } = useSession();
  return useWrite(signOutEverywhere);
}

/**
 * Creates an organisation and enters it: to accept an `invitation` to link, or else a supplier as its analyst,
 * a distributor as its admin.
 */
export function useCreateOrganisation(invitation) {
  const { selectOrg } = useSession();
  // If only entering it fails, a second try must not create a second one.
  const created = useRef(null);

  async function create(api, { founderName, ...org }) {
    if (founderName) await api.put('/me', { name: founderName });
    created.current ??= { ...org, ...(await api.post('/orgs', org)) };
    const { id, kind } = created.current;
    const entry = invitation ? toAccept(invitation) : { role: kind === 'supplier' ? FOUNDER_ROLE.supplier : 'admin' };
    await selectOrg({ orgId: id, ...entry });
  }
  return useWrite(create, { inline: true });
}
