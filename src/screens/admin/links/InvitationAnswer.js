import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Row } from '../../../components/Row';
import { useFeedback } from '../../../context/FeedbackContext';
import { useDecline } from '../../../hooks/useLinks';

/** An invitation's buttons: Decline, and the `next` step towards accepting it where there is just one. */
export function InvitationAnswer({ invitation: { id, from }, next, onDeclined }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const decline = useDecline(id);
  // The question is asked from here, since iOS shows a dialog over a sheet only if the sheet holds it.
  const [asking, setAsking] = useState(false);

  function onSuccess() {
    toast(t('links.received.declined'));
    onDeclined();
  }

  function onAnswer(sure) {
    setAsking(false);
    if (sure) decline.mutate(undefined, { onSuccess });
  }

  return (
    <>
      <ErrorNotice error={decline.error} />
      <Row gap="md">
        <Column grow>
          <Button
            variant="dangerQuiet"
            label={t('links.received.decline')}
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
          title={t('links.received.declineTitle')}
          message={t('links.received.declineMessage', { name: from })}
          confirmLabel={t('links.received.decline')}
          onAnswer={onAnswer}
        />
      )}
    </>
  );
}
