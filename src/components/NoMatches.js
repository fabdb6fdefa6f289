import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" tone="neutral" title={t('search.noMatch')} message={t('search.noMatchHint')} />
  );
}
