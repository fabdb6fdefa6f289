import { fireEvent, screen } from '@testing-library/react-native';
import { newSupplier } from './support/newSupplier';
import { AS_READ, renderOn } from './support/renderApp';

// fireEvent gives back the handler's promise, which for a question lasts until it is answered.
const press = async (text) => void fireEvent.press((await screen.findAllByText(text, AS_READ)).at(-1));

test('the search for a distributor can still be cleared once removing it has left a short list', async () => {
  const { device, api } = await newSupplier('analyst');
  for (const name of ['Anchor', ...'12345678']) await api.post('/distributors', { name });
  renderOn(device);

  await press('Portal');
  fireEvent.changeText(await screen.findByLabelText('Search distributors'), 'Anchor');
  for (const text of ['Anchor', 'Settings', 'Remove']) await press(text);
  await screen.findByText('Remove Anchor?');
  await press('Remove');

  await screen.findByText('Nothing matches');
  fireEvent.changeText(screen.getByLabelText('Search distributors'), '');
  expect(await screen.findByText('1')).toBeOnTheScreen();
});

test('the search for a user can still be cleared once the admin is left alone', async () => {
  const { device, api } = await newSupplier('admin');
  const email = `guest.${process.pid}.${Date.now()}@example.com`;
  await api.post('/invitations', { emails: [email], roles: ['analyst'] });
  renderOn(device);

  await press('Users');
  fireEvent.changeText(await screen.findByLabelText(/^Search by name/), 'guest');
  for (const text of [email, 'Withdraw invitation', 'Withdraw']) await press(text);

  await screen.findByText('Nothing matches');
  fireEvent.changeText(screen.getByLabelText(/^Search by name/), '');
  expect(await screen.findByText(/\(you\)/)).toBeOnTheScreen();
});
