import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../utils/format';
import { StateBadge } from './StateBadge';
import { UserAvatar } from './UserAvatar';
import { syncText } from './wording';

/** The head of a user's or an invitation's page. */
export function UserCard({ user }) {
  const { t } = useTranslation();
  const { name, email, state, since, inviterName } = user;
  const facts = [t(`users.since.${state}`, { day: formatDay(since), inviterName }), syncText(t, user)];

  return (
    <RowCard
      leading={<UserAvatar user={user} size={44} />}
      title={name ?? email}
      detail={name && email}
      footer={
        <Row grow gap="md" justify="space-between">
          <Text variant="small" color="secondary">
            {facts.filter(Boolean).join('\n')}
          </Text>
          <StateBadge state={state} />
        </Row>
      }
    />
  );
}
