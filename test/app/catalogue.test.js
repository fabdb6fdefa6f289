import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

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
