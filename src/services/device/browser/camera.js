import { CameraView } from 'expo-camera';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { SharpViewfinder } from './SharpViewfinder';

// Left to itself, the barcode reader would come from a CDN.
const SERVED_BY_US = { locateFile: () => readerUrl };

/** The viewfinder, or null where there is no camera. */
export async function findViewfinder() {
  if (!(await CameraView.isAvailableAsync())) return null;
  // Imported the way expo-camera imports it, or the bundler would move it into the first download as shared code.
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: SERVED_BY_US });
  return SharpViewfinder;
}
