import { render } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef, useImperativeHandle } from 'react';
import { AppState } from 'react-native';
import { shrinkPhoto } from '../../src/services/device/camera/shrinkPhoto';
import { TidyViewfinder } from '../../src/services/device/phone/TidyViewfinder';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-camera', () => ({ CameraView: jest.fn(), useCameraPermissions: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Has the manipulator see a picture of this size. A saved picture's address tells how it was saved. */
function pictureOf(width, height) {
  const held = new Set();
  function hold(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width, height };
    const saveAsync = async ({ format, compress }) => ({ uri: `${size.width}x${size.height} ${format} ${compress}` });
    return hold({
      resize(wanted) {
        const scale = wanted.width ? wanted.width / width : wanted.height / height;
        size = { width: Math.round(width * scale), height: Math.round(height * scale) };
        return this;
      },
      renderAsync: async () => hold({ ...size, saveAsync }),
    });
  });
  return held;
}

test.each([
  [4032, 3024, '1600x1200'],
  [3024, 4032, '1200x1600'],
  [640, 480, '640x480'],
])('a photo of %i × %i is kept at %s, and its bitmaps are let go', async (width, height, kept) => {
  const held = pictureOf(width, height);
  expect(await shrinkPhoto('file:///shot.jpg')).toBe(`${kept} jpeg 0.7`);
  expect(held.size).toBe(0);
});

test('the viewfinder reports a refusal, looks again after the settings, then scans and shoots', async () => {
  const [checkPermission, onStatus, onBarcode] = [jest.fn(), jest.fn(), jest.fn()];
  const ref = createRef();
  const viewfinder = (granted) => {
    useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), checkPermission]);
    return <TidyViewfinder {...{ ref, onStatus, onBarcode }} />;
  };
  CameraView.mockImplementation(function Lens(props) {
    useImperativeHandle(props.ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///raw.jpg' }) }));
    return null;
  });

  const { rerender } = render(viewfinder(false));
  expect(onStatus).toHaveBeenLastCalledWith('denied');
  expect(CameraView).not.toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(checkPermission).toHaveBeenCalledTimes(1);

  rerender(viewfinder(true));
  const [lens] = CameraView.mock.lastCall;
  lens.onCameraReady();
  lens.onBarcodeScanned({ type: 'ean13', data: '5901234123457' });
  expect(onStatus).toHaveBeenLastCalledWith('ready');
  expect(onBarcode).toHaveBeenCalledWith('5901234123457');

  pictureOf(4000, 3000);
  const deletions = jest.spyOn(File.prototype, 'delete').mockReturnValue();
  expect(await ref.current.takePhoto()).toBe('1600x1200 jpeg 0.7');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///raw.jpg');
  expect(deletions.mock.contexts.map(({ uri }) => uri)).toEqual(['file:///raw.jpg']);
});

function openLens(props) {
  useCameraPermissions.mockReturnValue([{ granted: true }, jest.fn(), jest.fn()]);
  CameraView.mockReturnValue(null);
  render(<TidyViewfinder onStatus={jest.fn()} {...props} />);
  return CameraView.mock.lastCall[0];
}

test('part of a carton’s code is not taken for a barcode', () => {
  const onBarcode = jest.fn();
  const lens = openLens({ onBarcode });
  for (const data of ['154001', '15400141288763']) lens.onBarcodeScanned({ type: 'itf14', data });
  expect(onBarcode.mock.calls).toEqual([['15400141288763']]);
});

test('a camera that could not start stays failed when it is then called ready', () => {
  const onStatus = jest.fn();
  const lens = openLens({ onStatus });
  lens.onMountError({ message: 'Camera could not be started' });
  lens.onCameraReady();
  expect(onStatus).toHaveBeenLastCalledWith('failed');
});
