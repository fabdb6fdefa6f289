import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { PeriodSelect } from '../../../components/PeriodSelect';
import { Row } from '../../../components/Row';
import { DistributorFilter } from './DistributorFilter';
import { NameFilter } from '../../../components/NameFilter';

export function GalleryFilters({ gallery, filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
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
    </Row>
  );
}
