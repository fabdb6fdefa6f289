import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { ChipRow } from '../../../components/ChipRow';
import { Select } from '../../../components/Select';
import { useDistributors } from '../../../hooks/useDistributors';

const toOption = ({ id, name }) => ({ value: id, label: name });

export function OutletFilters({ chains, distributorId, chainId, onChange }) {
  const { t } = useTranslation();
  const distributors = useDistributors().data?.distributors.filter(({ kind }) => kind === 'file') ?? [];

  return (
    <ChipRow>
      <Select
        chip
        label={t('names.outlets.distributor')}
        options={[{ label: t('names.outlets.allDistributors') }, ...distributors.map(toOption)]}
        value={distributorId}
        onChange={(id) => onChange({ distributorId: id })}
      />
      <Select
        chip
        label={t('names.outlets.chain')}
        options={[
          { label: t('names.outlets.allChains') },
          { value: NO_CHAIN, label: t('names.outlets.noChain') },
          ...chains.map(toOption),
        ]}
        value={chainId}
        onChange={(id) => onChange({ chainId: id })}
      />
    </ChipRow>
  );
}
