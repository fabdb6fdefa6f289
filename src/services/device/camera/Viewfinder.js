import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { shrinkPhoto } from './shrinkPhoto';

const RETAIL_CODES = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128'] };

// Each platform's 'itf14' reads Interleaved 2 of 5 of any length, which is also what part of a carton's code looks like.
const isWhole = ({ type, data }) => type !== 'itf14' || data.length === 14;

/**
 * Asks for the camera and fills its parent with the live picture.
 * `onStatus` hears 'starting', 'ready', 'denied' or 'failed'.
 * `onBarcode(code)` is called again and again while a code is in view, and `ref.takePhoto()` gives the temporary
 * address of a resized JPEG.
 */
export function Viewfinder({ ref, torch, onBarcode, onStatus, discardOriginal }) {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const denied = permission?.granted === false;
  const camera = useRef(null);
  // iOS calls the camera ready even after it has failed to start.
  const hasFailed = useRef(false);
  // In a browser, the camera keeps calling the first listener that it was given.
  const listener = useRef(onBarcode);
  useEffect(() => {
    listener.current = onBarcode;
  });

  useEffect(() => {
    onStatus(denied ? 'denied' : 'starting');
    if (!denied) return undefined;
    // The user may be coming back from the settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && checkPermission());
    return () => subscription.remove();
  }, [denied, checkPermission, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg' });
      return shrinkPhoto(uri).finally(() => discardOriginal?.(uri));
    },
  }));

  function fail() {
    hasFailed.current = true;
    onStatus('failed');
  }

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={camera}
      facing="back"
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={RETAIL_CODES}
      onBarcodeScanned={onBarcode && ((code) => isWhole(code) && listener.current(code.data))}
      onCameraReady={() => hasFailed.current || onStatus('ready')}
      onMountError={fail}
      style={StyleSheet.absoluteFill}
    />
  );
}
