import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { ChipRow } from '../../../components/ChipRow';
import { NameFilter } from '../../../components/NameFilter';
import { PeriodSelect } from '../../../components/PeriodSelect';
import { DistributorFilter } from './DistributorFilter';

export function GalleryFilters({ gallery, filters, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <PeriodSelect {...gallery.period} onChange={onChange} />
      <DistributorFilter distributors={gallery.distributors} />
      <NameFilter
        label={t('supply.gallery.category')}
        all={t('supply.gallery.allCategories')}
        choices={gallery.categories}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <NameFilter
        label={t('supply.gallery.chain')}
        all={t('supply.gallery.allChains')}
        choices={[...gallery.chains, { id: NO_CHAIN, name: t('supply.gallery.noChain') }]}
        value={filters.chainId}
        onChange={(chainId) => onChange({ chainId })}
      />
    </ChipRow>
  );
}
