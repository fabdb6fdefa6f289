import { useTranslation } from 'react-i18next';
import { rejection } from '../../../../domain/schemas/fieldWork';
import { FormDialog } from '../../../components/FormDialog';
import { useFeedback } from '../../../context/FeedbackContext';
import { useRejection } from '../../../hooks/useApprovals';

export function RejectDialog({ order: { id, version, agent, outlet }, onDone, onClose }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  function onSaved() {
    toast(t('approvals.done.rejected', { outlet }));
    onDone?.();
  }

  return (
    <FormDialog
      icon="close-circle-outline"
      tone="danger"
      title={t('approvals.reject.title')}
      message={t('approvals.reject.message', { agent, outlet })}
      schema={rejection}
      values={{ id, version, reason: '' }}
      fields={[{ name: 'reason', label: t('approvals.reject.reason') }]}
      write={useRejection()}
      submitLabel={t('approvals.reject.submit')}
      onSaved={onSaved}
      onClose={onClose}
    />
  );
}
