import { prepareZXingModule } from 'barcode-detector';
import { CameraView } from 'expo-camera';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';
import { SharpViewfinder } from './SharpViewfinder';

// Left to itself, the barcode reader would come from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });

export const findViewfinder = async () => ((await CameraView.isAvailableAsync()) ? SharpViewfinder : null);
