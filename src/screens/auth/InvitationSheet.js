import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Lead } from '../../components/Lead';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { InvitationAnswer } from './InvitationAnswer';

/**
 * The frame of a received invitation, to join or to link. `leadOf(invitation)` gives its Lead's props and
 * `children(invitation)` the rest. `answer` holds InvitationAnswer's props.
 */
export function InvitationSheet({ query, leadOf, answer, onClose, children }) {
  const { t } = useTranslation();
  const frame = { title: t('account.invitation.title'), onClose };

  if (query.error?.code === 'not_found') {
    return (
      <Sheet {...frame}>
        <EmptyState
          icon="mail-open-outline"
          tone="neutral"
          {...t('account.invitation.gone', { returnObjects: true })}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...frame}
      footer={query.data && <InvitationAnswer from={query.data.from} onDeclined={onClose} {...answer} />}
    >
      <Loaded query={query}>
        {(invitation) => (
          <>
            <Lead {...leadOf(invitation)} />
            <Text variant="small" color="secondary" align="center">
              {t('account.invitation.from', { name: invitation.inviterName, email: invitation.inviterEmail })}
            </Text>
            {children(invitation)}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
