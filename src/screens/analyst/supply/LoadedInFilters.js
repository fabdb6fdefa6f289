import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { NothingLeft } from '../../../components/NothingLeft';
import { isBrokenView } from '../isBrokenView';

/** Loaded, with a way out of `filters` that the server refuses or does not answer. */
export function LoadedInFilters({ query, filters, onClear, children }) {
  const { t } = useTranslation();
  const isNarrowed = Object.values(filters).some(Boolean);
  if (isNarrowed && isBrokenView(query)) {
    return <NothingLeft icon="funnel-outline" {...t('supply.brokenView', { returnObjects: true })} onClear={onClear} />;
  }
  return (
    <Loaded query={query} onClear={isNarrowed && onClear}>
      {children}
    </Loaded>
  );
}
