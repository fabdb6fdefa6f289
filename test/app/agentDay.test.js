import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DevApp } from '../../dev/app/DevApp';
import { photoFiles } from '../../src/services/device/phone/photoFiles';
import { createDevice } from './support/renderApp';

// The two presets run at once, and an agent can have only one visit in progress.
const AGENT = Platform.select({ ios: 'agent-daniel', android: 'agent-ella' });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('an agent optimises the day, adds an outlet and visits it without location', async () => {
  const name = 'Zoë’s Stall on the Quay';
  const openSettings = jest.fn();
  render(<DevApp device={await createDevice(AGENT, { photoFiles, openSettings })} />);

  await press('Optimise route');
  expect(await screen.findByText(/Route shortened from|already in order|Nearest first/)).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Outlets'));
  fireEvent.changeText(await screen.findByLabelText('Search name, address or chain'), name);
  await press('Add as new outlet');
  await press('Save outlet');
  expect(await screen.findByText('No position yet')).toBeOnTheScreen();
  await press('Back');
  fireEvent.changeText(await screen.findByLabelText('Search name, address or chain'), 'zoes');
  await press(new RegExp(name));

  fireEvent.press(screen.getByRole('radio', { name: 'Denied' }));
  await press('Start visit');
  expect(await screen.findByText('Unplanned')).toBeOnTheScreen();
  await press('Check in');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByText('Location is off'));
  await press('Check in anyway');
  expect(await screen.findByText('No GPS')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Visit notes'), 'Wants a chiller');
  await press('Check out');
  expect(await screen.findByText(`Checked out of ${name}`)).toBeOnTheScreen();
});
