import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/FeedbackContext';

/**
 * An invitation's buttons: the mutation `decline`, and the `next` step towards accepting where there is just one.
 * `notice` holds the props of a Notice that says why there is no plain way to accept.
 */
export function InvitationAnswer({ from, decline, next, notice, error, onDeclined }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  // The question is asked from here, since iOS shows a dialog over a sheet only if the sheet holds it.
  const [asking, setAsking] = useState(false);

  function onSuccess() {
    toast(t('account.invitation.declined'));
    onDeclined();
  }

  function onAnswer(sure) {
    setAsking(false);
    if (sure) decline.mutate(undefined, { onSuccess });
  }

  return (
    <>
      {notice && <Notice {...notice} />}
      <ErrorNotice error={error ?? decline.error} />
      <Row gap="md">
        <Column grow>
          <Button
            variant="dangerQuiet"
            label={t('account.invitation.decline')}
            busy={decline.isPending}
            onPress={() => setAsking(true)}
          />
        </Column>
        {next && (
          <Column grow={2}>
            <Button {...next} />
          </Column>
        )}
      </Row>
      {asking && (
        <ConfirmDialog
          tone="danger"
          title={t('account.invitation.declineTitle')}
          message={t('account.invitation.declineMessage', { name: from })}
          confirmLabel={t('account.invitation.decline')}
          onAnswer={onAnswer}
        />
      )}
    </>
  );
}
