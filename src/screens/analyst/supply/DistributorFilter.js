import { useTranslation } from 'react-i18next';
import { useViewParams } from '../../../hooks/useViewParams';
import { NameFilter } from '../../../components/NameFilter';

export function DistributorFilter({ distributors }) {
  const { t } = useTranslation();
  const [params, change] = useViewParams();
  return (
    <NameFilter
      label={t('supply.distributor')}
      all={t('supply.allDistributors')}
      choices={distributors}
      value={params.distributorId}
      onChange={(distributorId) => change({ distributorId })}
    />
  );
}
