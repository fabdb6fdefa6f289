import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useMe } from '../../hooks/useAccount';
import { LinksSection } from './links/LinksSection';
import { ReceivedInvitations } from './links/ReceivedInvitations';

export function SettingsScreen() {
  const { t } = useTranslation();
  const org = useMe().data?.org;

  return (
    <Screen title={t('tabs.Settings')} width="reading">
      {org ? (
        <RowCard
          leading={<Avatar name={org.name} size={56} />}
          title={org.name}
          detail={t('settings.about', { kind: t(`orgKinds.${org.kind}`), currency: org.currency })}
        />
      ) : (
        <Skeleton height={90} />
      )}
      <ReceivedInvitations />
      <LinksSection />
    </Screen>
  );
}
