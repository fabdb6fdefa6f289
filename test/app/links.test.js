import { fireEvent, screen } from '@testing-library/react-native';
import { newSupplier } from './support/newSupplier';
import { AS_READ, renderApp, renderOn } from './support/renderApp';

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

test('saving a link’s SKUs keeps one that a colleague has listed meanwhile', async () => {
  const { device, api } = await newSupplier('admin');
  const addProduct = async (name) => (await api.post('/products', { name, sku: name })).data.id;
  const [oats, rye] = [await addProduct('Oats'), await addProduct('Rye')];
  const { id } = (await api.post('/links', { email: `${oats}@example.com` })).data;
  renderOn(device);

  await press(/Invitation sent/);
  await press(/Listed SKUs/);
  fireEvent.press(await screen.findByRole('checkbox', { name: /Oats/ }));
  await api.put(`/links/${id}/skus`, { productIds: [rye] });
  await press('Save');
  expect(await screen.findByText('2 SKUs')).toBeOnTheScreen();
});
