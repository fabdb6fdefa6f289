import { Problem } from '../../../domain/errors/index.js';
import { LIMITS, MEGABYTE } from '../../../domain/limits.js';
import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '../../../domain/visits.js';
import { loadSharp } from '../../adapters/sharp.js';

const THUMBNAIL_LONG_EDGE = 480;
const LOGO_LONG_EDGE = 480;
const FORMATS = ['jpeg', 'png', 'webp'];

function unreadable(cause) {
  throw new Problem('image_unreadable', {}, { cause });
}

// sharp writes no EXIF, XMP, IPTC, comment or colour profile unless it is asked to.
const fitted = (open, longEdge) =>
  open().autoOrient().resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true });

const encode = (open, longEdge) =>
  fitted(open, longEdge)
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY * 100 })
    .toBuffer();

/** Gives a function that opens the image, if it is one that may be taken. */
async function checkImage(bytes) {
  const { imageMegabytes: megabytes, imageMegapixels: megapixels } = LIMITS;
  if (bytes.length > megabytes * MEGABYTE) throw new Problem('file_too_large', { megabytes });
  if (bytes.length === 0) unreadable();

  const sharp = await loadSharp();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > megapixels * 1e6) throw new Problem('image_too_large', { megapixels });
  return () => sharp(bytes);
}

/** Gives `[picture, thumbnail]` as upright JPEGs that hold only pixels: no position, time, device or author. */
export async function cleanImages(bytes) {
  const open = await checkImage(bytes);
  return Promise.all([encode(open, PHOTO_LONG_EDGE), encode(open, THUMBNAIL_LONG_EDGE)]).catch(unreadable);
}

/** Gives a logo as an upright 8-bit PNG, which a PDF can embed with its transparency. */
export async function cleanLogo(bytes) {
  const open = await checkImage(bytes);
  return fitted(open, LOGO_LONG_EDGE).png().toBuffer().catch(unreadable);
}
