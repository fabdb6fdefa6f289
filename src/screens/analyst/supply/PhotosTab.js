import { useTranslation } from 'react-i18next';
import { NothingLeft } from '../../../components/NothingLeft';
import { PhotoGrid } from '../../../components/PhotoGrid';
import { Text } from '../../../components/Text';
import { useFilters } from '../../../hooks/useFilters';
import { sharedPhotoPath, useGallery } from '../../../hooks/useSupply';
import { formatDay } from '../../../utils/format';
import { GalleryFilters } from './GalleryFilters';
import { LoadedInFilters } from './LoadedInFilters';
import { NothingShared } from './NothingShared';

export function PhotosTab() {
  const { t } = useTranslation();
  const { filters, change, clear } = useFilters(['from', 'to', 'distributorId', 'categoryId', 'chainId']);
  const { query, loadMore } = useGallery(filters);
  const noChain = t('supply.gallery.noChain');

  const captioned = (photo) => ({
    path: sharedPhotoPath(photo),
    title: photo.category,
    details: [photo.chain ?? noChain, photo.distributor, formatDay(photo.day)],
  });

  const renderHeader = (gallery) => (
    <>
      <GalleryFilters gallery={gallery} filters={filters} onChange={change} />
      <Text variant="small" color="secondary">
        <Text variant="label">{t('supply.gallery.count', { count: gallery.total })}</Text>
        {gallery.countedOnly > 0 && ` · ${t('supply.gallery.countedOnly', { count: gallery.countedOnly })}`}
      </Text>
    </>
  );

  const renderGallery = (gallery) =>
    gallery.hasImages ? (
      <PhotoGrid
        photos={gallery.items.map(captioned)}
        total={gallery.total}
        header={renderHeader(gallery)}
        empty={
          <NothingLeft icon="images-outline" {...t('supply.gallery.none', { returnObjects: true })} onClear={clear} />
        }
        onEndReached={loadMore}
      />
    ) : (
      <NothingShared icon="images-outline" texts="supply.gallery.empty" />
    );

  return (
    <LoadedInFilters query={query} filters={filters} onClear={clear}>
      {renderGallery}
    </LoadedInFilters>
  );
}
