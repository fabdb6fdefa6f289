import { useTranslation } from 'react-i18next';
import { FormField } from '../../../components/FormField';
import { useMe } from '../../../hooks/useAccount';

export function EmailStep({ form, onDone }) {
  const { t } = useTranslation();
  const currency = useMe().data?.org.currency;
  return (
    <FormField
      form={form}
      name="email"
      label={t('links.email.label')}
      hint={currency && t('links.email.hint', { currency })}
      autoFocus
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      onSubmitEditing={() => onDone()}
    />
  );
}
