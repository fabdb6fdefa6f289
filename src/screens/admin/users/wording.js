import { formatAge } from '../../../utils/format';

export const rolesText = (t, roles) => roles.map((role) => t(`roles.${role}`)).join(', ');

/** When an agent's phone last reached the server. Nothing for someone who has not joined as an agent. */
export function syncText(t, { roles, syncedAt }) {
  if (syncedAt === undefined || !roles.includes('agent')) return null;
  return syncedAt ? t('users.synced', { age: formatAge(syncedAt) }) : t('users.neverSynced');
}
