import { useTranslation } from 'react-i18next';
import { Loaded } from '../../../components/Loaded';
import { NothingLeft } from '../../../components/NothingLeft';

/** Loaded, for a read whose filters may name a distributor that has since gone. */
export function LoadedWhileLinked({ query, onClear, children }) {
  const { t } = useTranslation();
  if (query.error?.status !== 404) return <Loaded query={query}>{children}</Loaded>;
  return <NothingLeft icon="unlink-outline" {...t('supply.gone', { returnObjects: true })} onClear={onClear} />;
}
