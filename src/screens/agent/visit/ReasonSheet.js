import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { visitReason } from '../../../../domain/schemas/fieldWork';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

/** Asks for a reason, typed or tapped among the usual `reasons`. It closes once `save(reason)` has answered true. */
export function ReasonSheet({ title, message, reasons, submitLabel, waiting, save, onSaved, onClose, children }) {
  const { t } = useTranslation();
  const form = useSchemaForm(visitReason, { reason: '' });
  const given = useWatch({ control: form.control, name: 'reason' });

  const submit = form.handleSubmit(async ({ reason }) => {
    if (waiting || !(await save(reason))) return;
    onClose();
    onSaved?.();
  });
  const action = { label: submitLabel, disabled: waiting, busy: form.formState.isSubmitting, onPress: submit };

  return (
    <Sheet title={title} holdOpen={given !== ''} footer={<Button {...action} />} onClose={onClose}>
      {children}
      <Text color="secondary">{message}</Text>
      <Row wrap>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            chosen={reason === given}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormField
        form={form}
        name="reason"
        label={t('visit.reason')}
        placeholder={t('visit.reasonHint')}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
