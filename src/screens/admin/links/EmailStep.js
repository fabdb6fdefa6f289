import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField';

export function EmailStep({ form, onDone }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="email"
      label={t('links.email.label')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      onSubmitEditing={() => onDone()}
    />
  );
}
