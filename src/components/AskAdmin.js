import { useTranslation } from 'react-i18next';
import { useAsAdmin } from '../hooks/useAsAdmin';
import { EmptyState } from './EmptyState';

/**
 * The empty state of a list that only an admin can add to. `texts` names its `{title, message, action}`. Someone who is
 * an admin too is taken to the path `landOn` in that role, and anyone else is offered the action `otherwise`.
 */
export function AskAdmin({ icon, texts, landOn, otherwise }) {
  const { t } = useTranslation();
  const { title, message, action: label } = t(texts, { returnObjects: true });
  const asAdmin = useAsAdmin(label, landOn);

  return <EmptyState icon={icon} title={title} message={message} action={asAdmin === false ? otherwise : asAdmin} />;
}
