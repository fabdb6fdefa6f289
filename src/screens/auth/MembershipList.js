import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/RowCard';
import { useSession } from '../../context/SessionContext';
import { useSelectOrg } from '../../hooks/useAccount';

export const ROLE_ICONS = {
  agent: 'walk-outline',
  supervisor: 'people-outline',
  analyst: 'stats-chart-outline',
  admin: 'settings-outline',
};

/** Each organisation and role that the person holds, to enter, and the way to a new one. */
export function MembershipList({ orgs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const select = useSelectOrg();

  return (
    <>
      {orgs.map(({ id, name, kind, role }) => {
        const current = id === session.orgId && role === session.role;
        return (
          <RowCard
            key={id + role}
            icon={ROLE_ICONS[role]}
            title={name}
            detail={t('account.picker.detail', { role: t(`roles.${role}`), kind: t(`orgKinds.${kind}`) })}
            badge={current && <Badge tone="success" icon="checkmark" label={t('account.picker.current')} />}
            onPress={current ? undefined : () => select.mutate({ orgId: id, role })}
          />
        );
      })}
      <Button
        variant="quiet"
        icon="add"
        label={t('account.create.title')}
        onPress={() => navigation.navigate('NewOrganisation')}
      />
    </>
  );
}
