import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { Problem } from '../../domain/errors';
import { newestFirst } from '../../domain/instants';
import { groupBy } from '../../domain/lists';
import { PHOTOS_PER_CATEGORY } from '../../domain/visits';
import { useDevice } from '../context/DeviceContext';
import { usePhotoFiles, useRecords, useRecordsBy, useRecordWrites } from './useRecords';
import { byName } from './useSort';

const onDevice = (files, { localUri, takenAt }) => ({
  source: () => files.source(localUri),
  file: async () => ({
    name: `photo-${takenAt.replace(/\D/g, '')}.jpg`,
    mimeType: 'image/jpeg',
    bytes: await files.bytes(localUri),
  }),
});

/** The categories by name, each with its `photos` of this visit. An archived one stays for as long as it has some. */
export function usePhotoReport(visitId) {
  const categories = useRecords('category');
  const photos = useRecordsBy('photo', 'visitId', visitId);
  const files = usePhotoFiles();

  return useMemo(() => {
    const readable = newestFirst(photos, ({ takenAt }) => takenAt).map((photo) => ({
      ...photo,
      path: `/photos/${photo.id}`,
      local: photo.localUri && onDevice(files, photo),
    }));
    const taken = groupBy(readable, (photo) => photo.categoryId);
    return categories
      .filter(({ id, active }) => active || taken.has(id))
      .map((category) => ({ ...category, photos: taken.get(category.id) ?? [] }))
      .sort(byName);
  }, [categories, photos, files]);
}

/** `mutate({viewfinder, category})` takes a photo, and keeps its file before the record that names it. */
export function useTakePhoto(visitId) {
  const { haptics } = useDevice();
  const { newId, save } = useRecordWrites();
  const files = usePhotoFiles();

  async function take({ viewfinder, category }) {
    const limit = PHOTOS_PER_CATEGORY;
    if (category.photos.length >= limit) throw new Problem('photo_limit', { limit });
    const photo = { id: newId(), visitId, categoryId: category.id, takenAt: new Date().toISOString() };
    const localUri = await files.keep(photo.id, await viewfinder.takePhoto());
    if (await save('photo', { ...photo, localUri })) return;
    await files.remove(localUri);
    throw new Error('The photo was not stored');
  }

  return useMutation({ mutationFn: take, onSuccess: () => haptics?.success(), onError: () => haptics?.error() });
}
