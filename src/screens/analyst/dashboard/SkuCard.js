import { useTranslation } from 'react-i18next';
import { skuSearchText } from '../../../../domain/products';
import { NoMatches } from '../../../components/NoMatches';
import { SearchField } from '../../../components/SearchField';
import { useSearch } from '../../../hooks/useSearch';
import { FigureCard } from './FigureCard';
import { Ranking } from './Ranking';
import { productName } from './wording';

export function SkuCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const { query, setQuery, matches } = useSearch(figures.skus, skuSearchText);
  const [leader] = figures.skus;
  const note = leader?.outlets > 0 && t('dashboard.skus.note', { ...leader, product: productName(t, leader) });

  return (
    <FigureCard card="skus" figures={figures} note={note}>
      <SearchField label={t('dashboard.skus.search')} value={query} onChange={setQuery} />
      {matches.length === 0 ? (
        <NoMatches />
      ) : (
        <Ranking
          label={t('dashboard.cards.skus')}
          subject={t('dashboard.filters.sku')}
          rows={matches}
          keyOf={({ sku }) => sku}
          compared={Boolean(figures.headline.distribution.compared)}
          withPoints
          onPressRow={({ sku }) => onNarrow({ sku })}
        />
      )}
    </FigureCard>
  );
}
