import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { ChipRow } from '../../../components/ChipRow';
import { NameFilter } from '../../../components/NameFilter';
import { useDistributors } from '../../../hooks/useDistributors';

export function OutletFilters({ chains, distributorId, chainId, onChange }) {
  const { t } = useTranslation();
  const distributors = useDistributors().data?.distributors.filter(({ kind }) => kind === 'file') ?? [];

  return (
    <ChipRow>
      <NameFilter
        label={t('names.outlets.distributor')}
        all={t('names.outlets.allDistributors')}
        choices={distributors}
        value={distributorId}
        onChange={(id) => onChange({ distributorId: id })}
      />
      <NameFilter
        label={t('names.outlets.chain')}
        all={t('names.outlets.allChains')}
        choices={[{ id: NO_CHAIN, name: t('names.outlets.noChain') }, ...chains]}
        value={chainId}
        onChange={(id) => onChange({ chainId: id })}
      />
    </ChipRow>
  );
}
