import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

export function TotalsNotice({ rows }) {
  const { t } = useTranslation();
  return rows.length > 0 && <Notice message={t('reports.totalsRows', { count: rows.length, rows: rows.join(', ') })} />;
}
