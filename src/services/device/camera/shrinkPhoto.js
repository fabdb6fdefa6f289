import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_LONG_EDGE, PHOTO_QUALITY } from '../../../../domain/visits';

async function render(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

// Full-size bitmaps waiting for the garbage collector would exhaust a cheap phone. In a browser each also holds a blob.
function release(image) {
  if (image.uri) URL.revokeObjectURL(image.uri);
  image.release();
}

/** Makes the JPEG that is kept and uploaded, and gives its temporary address. A small picture is not enlarged. */
export async function shrinkPhoto(uri) {
  // Measured once decoded, since a camera may report the sensor's size for a picture that is stored turned.
  const taken = await render(uri);
  const longEdge = taken.width >= taken.height ? 'width' : 'height';
  let shrunk;
  try {
    if (taken[longEdge] > PHOTO_LONG_EDGE) shrunk = await render(taken, { [longEdge]: PHOTO_LONG_EDGE });
    return (await (shrunk ?? taken).saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
  } finally {
    [taken, shrunk].filter(Boolean).forEach(release);
  }
}
