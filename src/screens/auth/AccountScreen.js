import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { profile } from '../../../domain/schemas/accounts';
import { Avatar } from '../../components/Avatar';
import { FormDialog } from '../../components/FormDialog';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { RowCard } from '../../components/RowCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useMe, useOrganisations, useSaveProfile, useSignOutEverywhere } from '../../hooks/useAccount';
import { useAdminEntry } from '../../hooks/useAdminEntry';
import { useUnsentGuard } from '../../hooks/useUnsentGuard';
import { MembershipList } from './MembershipList';
import { ReceivedInvitations } from './ReceivedInvitations';

export function AccountScreen() {
  const { t } = useTranslation();
  const { role, signOut } = useSession();
  const { confirm } = useFeedback();
  const { data: me, isPending } = useMe();
  const organisations = useOrganisations();
  const saveProfile = useSaveProfile();
  const signOutEverywhere = useSignOutEverywhere();
  const guarded = useUnsentGuard();
  const [renaming, setRenaming] = useState(false);
  useAdminEntry();

  async function askToSignOutEverywhere() {
    const { title, message, action: confirmLabel } = t('account.everywhere', { returnObjects: true });
    if (await confirm({ title, message, confirmLabel, icon: 'log-out-outline', tone: 'danger' }))
      signOutEverywhere.mutate();
  }

  return (
    <Screen back title={t('account.title')} width="form">
      {me ? (
        <RowCard
          leading={<Avatar name={me.name} size={44} />}
          title={me.name}
          detail={me.email}
          action={<IconButton icon="create-outline" label={t('account.editName')} onPress={() => setRenaming(true)} />}
        />
      ) : (
        isPending && <Skeleton height={78} />
      )}
      <ReceivedInvitations />
      <Section title={t('account.switchTo')}>
        <Loaded query={organisations} skeleton={<Skeleton count={2} />}>
          {({ orgs }) => <MembershipList orgs={orgs} />}
        </Loaded>
      </Section>
      <Section title={t('account.session')}>
        <RowCard
          icon="log-out-outline"
          tone="danger"
          title={t('account.signOut')}
          detail={t('account.signOutDetail', { context: role })}
          onPress={guarded(signOut)}
        />
        <RowCard
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('account.everywhere.action')}
          detail={t('account.everywhere.detail')}
          onPress={guarded(askToSignOutEverywhere)}
        />
      </Section>
      {renaming && (
        <FormDialog
          icon="person-outline"
          title={t('account.editName')}
          schema={profile}
          values={{ name: me.name }}
          fields={[{ name: 'name', label: t('account.yourName'), autoComplete: 'name' }]}
          write={saveProfile}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
