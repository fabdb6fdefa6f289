import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useSession } from '../../../context/SessionContext';
import { useOrganisations, useSelectOrg } from '../../../hooks/useAccount';

/** A supervisor cannot add products, so this leads to their admin role if they have one. */
export function NoProducts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useSession();
  const select = useSelectOrg();
  const isAdmin = useOrganisations().data?.orgs.some(({ id, role }) => id === orgId && role === 'admin');
  const words = t('procurement.noProducts', { returnObjects: true });
  const action = isAdmin
    ? { label: words.addFirst, busy: select.isPending, onPress: () => select.mutate({ orgId, role: 'admin' }) }
    : { label: words.company, onPress: () => navigation.navigate('Company') };

  return (
    <EmptyState icon="cube-outline" title={words.title} message={isAdmin ? words.asAdmin : words.ask} action={action} />
  );
}
