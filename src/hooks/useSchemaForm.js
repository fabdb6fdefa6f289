import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeIssue } from '../../domain/errors/inputs';

/** A react-hook-form form that is checked by the same schema as the server's endpoint. */
export function useSchemaForm(schema, defaultValues) {
  const { t } = useTranslation();
  function error(issue) {
    const { code, details } = describeIssue(issue);
    return t(`inputs.${code}`, { replace: details });
  }
  return useForm({ defaultValues, resolver: zodResolver(schema, { error }) });
}
