import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { useOrganisations, useSelectOrg } from '../hooks/useAccount';
import { EmptyState } from './EmptyState';

/**
 * The empty state of a list that only an admin can add to. `texts` names its `{title, message, action}`. Someone who is
 * an admin too is taken to the path `landOn` in that role, and anyone else is offered the action `otherwise`.
 */
export function AskAdmin({ icon, texts, landOn, otherwise }) {
  const { t } = useTranslation();
  const { orgId } = useSession();
  const select = useSelectOrg();
  const { data } = useOrganisations();
  const { title, message, action: label } = t(texts, { returnObjects: true });
  const isAdmin = data?.orgs.some(({ id, role }) => id === orgId && role === 'admin');
  const asAdmin = { label, busy: select.isPending, onPress: () => select.mutate({ orgId, role: 'admin', landOn }) };

  return <EmptyState icon={icon} title={title} message={message} action={data && (isAdmin ? asAdmin : otherwise)} />;
}
