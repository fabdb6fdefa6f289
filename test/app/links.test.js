import { fireEvent, screen } from '@testing-library/react-native';
import { AS_READ, renderApp } from './support/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a supplier’s admin invites a distributor with all SKUs', async () => {
  const email = `invited.${process.pid}.${Date.now()}@example.com`;
  await renderApp('admin-marta');

  await press('Invite');
  fireEvent.changeText(await screen.findByLabelText('Their admin’s e-mail address'), email);
  await press('Continue');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Select all/ }));
  await press('Continue');
  await press('Send invitation');
  expect(await screen.findByText(email, AS_READ)).toBeOnTheScreen();
});

test('a distributor’s admin reads what a supplier can see, and opens the choices behind it', async () => {
  await renderApp('admin-owen');

  await press(/Brightwell Drinks/);
  expect(await screen.findByText('The number of photos in Fridge, Shelf')).toBeOnTheScreen();
  await press(/Photos and stock/);
  expect(await screen.findByRole('checkbox', { name: /Stock levels/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /The photos themselves/ })).not.toBeChecked();
});
