import { useTranslation } from 'react-i18next';
import { SubmitContext } from '../context/SubmitContext';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { FormField } from './FormField';

/**
 * A Dialog that asks for a few `fields` (FormField's props), checks them by `schema` and hands them to the mutation
 * `write`. It closes once that succeeds, and otherwise shows why and keeps what was typed.
 */
export function FormDialog({ schema, values, fields, write, submitLabel, onSaved, onClose, children, ...dialog }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, values);

  function onSuccess(reply) {
    onClose();
    onSaved?.(reply);
  }
  const submit = form.handleSubmit((input) => !write.isPending && write.mutate(input, { onSuccess }));

  return (
    <Dialog
      {...dialog}
      onClose={onClose}
      holdOpen={form.formState.isDirty}
      action={{ label: submitLabel ?? t('actions.save'), busy: write.isPending, onPress: submit }}
    >
      <SubmitContext value={submit}>
        {fields.map((field, index) => (
          <FormField key={field.name} form={form} autoFocus={index === 0} {...field} />
        ))}
      </SubmitContext>
      {children}
      <ErrorNotice error={form.formState.isSubmitted && write.error} />
    </Dialog>
  );
}
