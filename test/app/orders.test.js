import { mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { Problem } from '../../domain/errors';
import { photoFiles } from '../../src/services/device/phone/photoFiles';
import { Directory, pathOf, Paths } from './support/fileSystem';
import { renderApp, renderOn, SERVER_URL } from './support/renderApp';

jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));

// Both are in the middle of a visit, and the two platforms run side by side.
const AGENT = Platform.select({ ios: 'agent-aisha', android: 'agent-ben' });

const press = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
const pressLabelled = async (label) => fireEvent.press((await screen.findAllByLabelText(label))[0]);

test('an agent steps, types and submits an order, and finds it under Orders', async () => {
  await renderApp(AGENT, { photoFiles, loadViewfinder: async () => null });
  await press('Return to visit');
  await press('Take order');
  await press('Added');
  await press('Show all products');
  await pressLabelled('Units');
  await pressLabelled('More');
  await pressLabelled('1 unit. Type a quantity');
  const countIn = (unit) => fireEvent.press(screen.getAllByLabelText(unit).at(-1));
  countIn('Cases');
  fireEvent.changeText(await screen.findByLabelText('Number of cases'), '9999');
  await press('Set quantity');
  await screen.findByText(/or less/);
  countIn('Units');
  expect(screen.queryByText(/or less/)).toBeNull();
  fireEvent.changeText(await screen.findByLabelText('Number of units'), '777');
  expect(screen.UNSAFE_queryAllByProps({ removeClippedSubviews: true })).toHaveLength(0);
  await press('Set quantity');
  expect(await screen.findByText('777 units')).toBeOnTheScreen();

  await press('Added');
  expect(screen.getAllByLabelText('More')).toHaveLength(1);
  await press('All');
  expect(screen.getAllByLabelText('More').length).toBeGreaterThan(1);

  await pressLabelled('Scan barcodes');
  expect(await screen.findByText('This device has no camera')).toBeOnTheScreen();
  await press('Done');
  await press('Review order');
  await pressLabelled('Remove');
  await press('Undo');
  await screen.findByText(/^777 × /);
  await press('Submit order');
  await screen.findByText('Take another order');
  await pressLabelled('Back');
  await press('Orders');
  await press('Submitted');
  expect(await screen.findByText(/^777 × /)).toBeOnTheScreen();
});

test('three pending photos all upload after the documents folder has moved', async () => {
  const root = mkdtempSync(path.join(tmpdir(), 'shelfward-'));
  const [before, after, shot] = ['before', 'after', 'shot.jpg'].map((name) => path.join(root, name));
  const { data: picture } = await axios.get(`${SERVER_URL}/dev/shelf/1`, { responseType: 'arraybuffer' });
  let signal = false;

  function Viewfinder({ ref, onStatus }) {
    useEffect(() => onStatus('ready'), [onStatus]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        writeFileSync(shot, picture);
        return `file://${shot}`;
      },
    }));
    return null;
  }
  // Does with a form's part what a phone's networking would.
  async function sendable({ uri, type }) {
    if (!signal) throw new Problem('unreachable');
    return new Blob([readFileSync(pathOf(uri))], { type });
  }
  const files = (owner) => ({ ...photoFiles(owner), part: (file) => photoFiles(owner).part(file).then(sendable) });

  mkdirSync(before);
  Paths.document = new Directory(before);
  const device = await renderApp(AGENT, { photoFiles: files, loadViewfinder: async () => Viewfinder });
  await press('Return to visit');
  await press('Shelf');
  for (const count of [1, 2, 3]) {
    fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false, busy: false }));
    await screen.findByText(`Shelf (${count})`);
  }
  await screen.findByRole('button', { name: 'Take photo', busy: false });
  screen.unmount();

  renameSync(before, after);
  Paths.document = new Directory(after);
  signal = true;
  renderOn(device);
  await press('Return to visit');
  await press('Shelf');
  await waitFor(() => expect(screen.getAllByText(/· Synced$/)).toHaveLength(3));
  await press(/· Synced$/);
  await pressLabelled('Share');
  await waitFor(() => expect(device.shareFile.mock.calls[0]?.[0].bytes).toHaveLength(picture.length));
  rmSync(root, { recursive: true });
});
