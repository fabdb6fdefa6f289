import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from './support/renderApp';

test('a supervisor sees what to buy, sets a target and shares a purchase order', async () => {
  const device = await renderApp('supervisor-priya');
  fireEvent.press(await screen.findByRole('tab', { name: 'Procurement' }));
  expect((await screen.findAllByText(/^Target .* − stock .* − on order .* = /))[0]).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Stock' }));
  // Both platforms run against one server, so each takes a cell of its own.
  const cell = (await screen.findAllByLabelText(/^Target of /))[Platform.OS === 'ios' ? 0 : 1];
  fireEvent.changeText(cell, '98765');
  fireEvent(cell, 'blur');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Purchase orders' }));
  fireEvent.press((await screen.findAllByText('Part received'))[0]);
  fireEvent.press(await screen.findByRole('button', { name: 'PDF' }));
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  expect(device.shareFile.mock.calls[0][0].name).toMatch(/^Purchase order PO-\d+\.pdf$/);
});

test('a product added to an unsent order shows its present figures, not those it was added with', async () => {
  await renderApp('supervisor-priya');
  fireEvent.press(await screen.findByRole('tab', { name: 'Procurement' }));
  fireEvent.press((await screen.findAllByLabelText('Add product'))[0]);
  fireEvent.press((await screen.findAllByRole('radio'))[Platform.OS === 'ios' ? 2 : 5]);
  const { accessibilityLabel, 'aria-label': label = accessibilityLabel } =
    screen.getAllByLabelText(/^Quantity of /)[0].props;
  const sku = label.replace('Quantity of ', '');

  fireEvent.press(screen.getByRole('tab', { name: 'Stock' }));
  fireEvent.changeText(await screen.findByLabelText('Product or supplier'), sku);
  const cell = await screen.findByLabelText(`Target of ${sku}`);
  fireEvent.changeText(cell, '87654');
  fireEvent(cell, 'blur');
  await screen.findByText('Saved');

  fireEvent.press(screen.getByRole('tab', { name: 'To buy' }));
  expect(await screen.findByText(/target 87,654/i)).toBeOnTheScreen();
});
