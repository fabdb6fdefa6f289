import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** What stands where the filters leave nothing, with the way out. */
export function NothingLeft({ onClear, ...lead }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('search.noMatch')}
      message={t('supply.noMatch')}
      action={{ label: t('supply.clearFilters'), onPress: onClear }}
      {...lead}
    />
  );
}
