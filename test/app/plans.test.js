import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from './support/renderApp';

test('a plan is typed on a card, saves by itself, and is shared as a file', async () => {
  const device = await renderApp('analyst-marta');
  fireEvent.press(await screen.findByRole('tab', { name: 'Plans' }));
  // Both platforms run against one server, so each takes a cell of its own.
  const cell = (await screen.findAllByLabelText(/^Plan for /))[Platform.OS === 'ios' ? 0 : 1];

  fireEvent.changeText(cell, '12.5');
  fireEvent(cell, 'blur');
  expect(await screen.findByText('“12.5” is not saved. Enter a whole number.')).toBeOnTheScreen();
  expect(cell).toHaveDisplayValue('12.5');

  const qty = Platform.OS === 'ios' ? '987654' : '876543';
  fireEvent.changeText(cell, qty);
  fireEvent(cell, 'submitEditing');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  fireEvent.press(await screen.findByRole('button', { name: 'CSV file' }));
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  expect(Buffer.from(device.shareFile.mock.calls[0][0].bytes).toString()).toContain(`,${qty},`);
});
