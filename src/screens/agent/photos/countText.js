import { PHOTOS_PER_CATEGORY } from '../../../../domain/visits';

export const countText = (t, { photos }) => t('camera.count', { taken: photos.length, limit: PHOTOS_PER_CATEGORY });
