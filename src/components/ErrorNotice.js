import { useTranslation } from 'react-i18next';
import { errorText } from '../utils/errorText';
import { Notice } from './Notice';

/** A failed save, shown in place. Nothing while `error` is empty. */
export function ErrorNotice({ error }) {
  const { t } = useTranslation();
  return error ? <Notice tone="danger" message={errorText(t, error)} /> : null;
}
