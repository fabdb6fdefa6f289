import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';
import { createStandInLocation } from '../../dev/app/standInLocation';
import { photoFiles } from '../../src/services/device/phone/photoFiles';
import { createDevice, renderOn } from './support/renderApp';

const press = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);

test('an outlet added with no signal outlives the app, waits on Sync, and goes by itself on reconnecting', async () => {
  let signal = true;
  let onConnection;
  const send = axios.getAdapter('http');
  axios.defaults.adapter = (request) => (signal ? send(request) : Promise.reject(new Error('No signal')));
  function watchConnection(listener) {
    onConnection = listener;
    listener(signal);
    return () => {};
  }
  const device = await createDevice('agent-lucy', { watchConnection, photoFiles, location: createStandInLocation() });
  const name = `Kiosk on ${Platform.OS}`;

  const firstRun = renderOn(device);
  await press('Outlets');
  signal = false;
  fireEvent.press(await screen.findByLabelText('Add outlet'));
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await press('Save outlet');
  await screen.findByText(`${name} was saved`);
  firstRun.unmount();

  renderOn(device);
  await press('Sync');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 record pending')).toBeOnTheScreen();
  expect(screen.queryByText('Not yet')).toBeNull();

  signal = true;
  onConnection(true);
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
