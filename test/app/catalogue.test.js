import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newSupplier } from './support/newSupplier';
import { renderApp, renderOn } from './support/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a distributor’s admin adds a product, finds it, and sees its price in the form', async () => {
  const sku = `OWN-${process.pid}-${Date.now()}`;
  await renderApp('admin-owen');

  await press(/^Products/);
  await press('Add product');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Wooden stirrers');
  fireEvent.changeText(screen.getByLabelText('SKU'), sku);
  fireEvent.changeText(screen.getByLabelText('Selling price'), '1,5');
  await press('Save');

  fireEvent.changeText(await screen.findByLabelText('Search products'), sku);
  await press(new RegExp(sku));
  expect(await screen.findByLabelText('Selling price')).toHaveDisplayValue('1.50');
});

test.each([
  ['Products', '/products', { sku: 'OAT' }, { price: 250 }],
  ['Outlets', '/outlets', {}, { lat: 51.5, lng: -0.1 }],
])('a form under %s keeps what a colleague has changed while it was open', async (list, path, details, theirs) => {
  const { device, api } = await newSupplier('admin');
  const record = { name: 'Old name', ...details };
  const { id } = (await api.post(path, record)).data;
  renderOn(device);

  await press(new RegExp(`^${list}`));
  await press(/Old name/);
  fireEvent.changeText(await screen.findByDisplayValue('Old name'), 'New name');
  await api.put(`${path}/${id}`, { ...record, ...theirs });
  await press('Save');

  expect(await screen.findByRole('button', { name: /New name/ })).toBeOnTheScreen();
  expect((await api.get(`${path}/${id}`)).data).toMatchObject({ name: 'New name', ...theirs });
});

test('a refused save is not covered by the toast of the one before', async () => {
  renderOn((await newSupplier('admin')).device);
  async function add(name) {
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    fireEvent.changeText(screen.getByLabelText('SKU'), 'OAT');
    await press('Save and add another');
  }

  await press(/^Products/);
  await press('Add first product');
  await add('Oats');
  await screen.findByText('Oats saved');
  await waitFor(() => expect(screen.getByLabelText('Name')).toHaveDisplayValue(''));
  await add('Oat bran');
  await screen.findByText(/SKU OAT/);
  expect(screen.queryByText('Oats saved')).toBeNull();
});
