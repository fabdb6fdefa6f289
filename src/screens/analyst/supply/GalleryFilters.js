import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { NameFilter } from '../../../components/NameFilter';
import { PeriodSelect } from '../../../components/PeriodSelect';
import { Row } from '../../../components/Row';
import { DistributorFilter } from './DistributorFilter';

/** They wrap even on a phone, since a cell of the dashboard leads here with its chain and category set. */
export function GalleryFilters({ gallery, filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <PeriodSelect {...gallery.period} onChange={onChange} />
      <NameFilter
        label={t('supply.gallery.chain')}
        all={t('supply.gallery.allChains')}
        choices={[...gallery.chains, { id: NO_CHAIN, name: t('supply.gallery.noChain') }]}
        value={filters.chainId}
        onChange={(chainId) => onChange({ chainId })}
      />
      <NameFilter
        label={t('supply.gallery.category')}
        all={t('supply.gallery.allCategories')}
        choices={gallery.categories}
        value={filters.categoryId}
        onChange={(categoryId) => onChange({ categoryId })}
      />
      <DistributorFilter distributors={gallery.distributors} />
    </Row>
  );
}
