import { addMonths, earlier, firstDayOf, lastDayOf, later, monthOf } from '../../../domain/calendar.js';
import { found } from '../../../domain/errors/index.js';
import { sum } from '../../../domain/lists.js';
import { Download } from '../../http/download.js';
import { loadDistributors } from '../../supplierView/distributors.js';
import { loadNames } from '../../supplierView/names.js';
import { findImage, imageDays, listImages, photoCounts, sharingImages } from '../../supplierView/photos.js';
import { todayOf } from '../../today.js';
import { chosenDistributors, idAndName, newestPage } from './narrowing.js';

const PAGE_SIZE = 60;
const OPENING_MONTHS = 3;

/** The period asked for, or the months that end with the newest image, and the months that there are to choose from. */
function choosePeriod(ctx, distributors, { from, to }) {
  const today = todayOf(ctx);
  const days = imageDays(ctx, distributors);
  const [first, newest] = [days?.fromDay ?? today, days?.toDay ?? today].map(monthOf);
  const end = to ?? later(newest, from ?? newest);
  const start = from ?? earlier(end, later(first, addMonths(end, 1 - OPENING_MONTHS)));
  const period = { from: start, to: end, firstMonth: earlier(first, start), latestMonth: later(newest, end) };
  return { period, hasImages: Boolean(days) };
}

function describeChoices(ctx, distributors, filters) {
  const offered = distributors.filter(({ id, kind }) => kind === 'linked' || id === filters.distributorId);
  // Files bring chains but no photos, so their chains are offered only when a link from elsewhere has chosen one.
  const photographed = new Set(loadNames(ctx, 'chain', offered).entries.map(({ id }) => id));
  const isOffered = ({ id }) => photographed.has(id) || id === filters.chainId;
  return {
    distributors: offered.map(idAndName),
    categories: loadNames(ctx, 'category', distributors).entries,
    chains: loadNames(ctx, 'chain', distributors).entries.filter(isOffered),
  };
}

function countPhotos(ctx, { categoryId, chainId, ...scope }) {
  const isWanted = (row) => (!categoryId || row.categoryId === categoryId) && (!chainId || row.chainId === chainId);
  return sum(
    photoCounts(ctx, scope)
      .filter(isWanted)
      .map(({ count }) => count),
  );
}

/** One page of shared images, newest day first. The first page also gives the choices for filters, and the counts. */
export function readGallery(ctx, filters) {
  const all = loadDistributors(ctx);
  const distributors = chosenDistributors(all, filters.distributorId);
  const { period, hasImages } = choosePeriod(ctx, all, filters);
  const scope = { ...filters, distributors, fromDay: firstDayOf(period.from), toDay: lastDayOf(period.to) };

  const { page, next } = newestPage(listImages(ctx, { ...scope, limit: PAGE_SIZE + 1 }), { size: PAGE_SIZE });
  const items = page.map((photo) => ({ ...photo, cursor: undefined }));
  if (filters.after) return { items, next };
  return {
    ...describeChoices(ctx, all, filters),
    period,
    hasImages,
    total: countPhotos(ctx, { ...scope, distributors: sharingImages(distributors) }),
    countedOnly: countPhotos(ctx, { ...scope, distributors: distributors.filter((one) => !one.sharesImages) }),
    items,
    next,
  };
}

export function downloadImage(ctx, { distributorId, id, size }) {
  const image = found(findImage(ctx, { linkId: distributorId, photoId: id }));
  return new Download({
    name: `${image.distributor} ${image.day} ${id.slice(0, 8)}.jpg`,
    path: ctx.media.pathOf(size === 'thumbnail' ? image.thumbnailKey : image.remoteKey),
  });
}
