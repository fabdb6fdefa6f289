import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { indexBy } from '../../../../domain/lists';
import { Button } from '../../../components/Button';
import { HeatGrid } from '../../../components/charts/HeatGrid';
import { Pager } from '../../../components/Pager';
import { useLayout } from '../../../hooks/useLayout';
import { usePages } from '../../../hooks/usePages';
import { formatPercent } from '../../../utils/format';
import { FigureCard } from './FigureCard';
import { placeInSentence, placeName } from './wording';

const PAGE_SIZE = 8;

export function PhotoCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { photos, period, filters } = figures;
  const { total, categories, chains, hasImages } = photos;
  const { page, pager } = usePages(chains, PAGE_SIZE);
  if (total === 0) return <FigureCard card="photos" figures={figures} note={t('dashboard.photos.none')} empty />;

  const view = { from: period.from, to: period.to, distributorId: filters.distributor?.id, chainId: filters.chain?.id };
  const openGallery = (narrower) => navigation.navigate('Portal', { tab: 'photos', ...view, ...narrower });
  const cells = indexBy(photos.cells, ({ chainId, categoryId }) => `${chainId} ${categoryId}`);

  function cellOf(chain, category) {
    const { count = 0, percent = 0 } = cells.get(`${chain.id} ${category.id}`) ?? {};
    const words = { category: category.name, place: placeInSentence(t, chain), percent: formatPercent(percent) };
    return {
      value: percent,
      description: t('dashboard.photos.cell', { ...words, count, total }),
      onPress: hasImages && count > 0 ? () => openGallery({ chainId: chain.id, categoryId: category.id }) : undefined,
    };
  }

  const note = [t('dashboard.photos.note', { count: total }), filters.sku && t('dashboard.photos.noSkuFilter')];
  const gallery = hasImages && (
    <Button
      small
      variant="quiet"
      icon="images-outline"
      iconOnly={isPhone}
      label={t('dashboard.photos.gallery')}
      onPress={openGallery}
    />
  );

  return (
    <FigureCard card="photos" figures={figures} note={note.filter(Boolean).join(' ')} action={gallery}>
      <HeatGrid
        label={t('dashboard.cards.photos')}
        hint={t(hasImages ? 'dashboard.photos.hint' : 'dashboard.photos.hintNoImages')}
        format={formatPercent}
        columns={categories.map(({ id, name, percent }) => ({
          key: id,
          title: name,
          detail: formatPercent(percent),
          onPress: hasImages ? () => openGallery({ categoryId: id }) : undefined,
        }))}
        rows={page.map((chain) => ({
          key: chain.id,
          title: placeName(t, chain),
          detail: formatPercent(chain.percent),
          onPress: () => onNarrow({ chainId: chain.id }),
          cells: categories.map((category) => cellOf(chain, category)),
        }))}
      />
      <Pager {...pager} />
    </FigureCard>
  );
}
