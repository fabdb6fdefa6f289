import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const pressFirst = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);

test('an analyst reads stock, opens a purchase order and shares a photo', async () => {
  const { shareFile } = await renderApp('analyst-marta');
  await pressFirst('Portal');

  fireEvent.press(await screen.findByRole('tab', { name: 'Stock' }));
  expect(await screen.findByText(/^Running low \(\d+\)$/)).toBeOnTheScreen();

  await pressFirst('Orders');
  await pressFirst(/^PO-\d+/);
  expect(await screen.findByText('Units ordered')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Close'));

  await pressFirst('Photos');
  fireEvent.press((await screen.findAllByLabelText(/^Shelf, /))[0]);
  // The newest photo need not be of a shelf.
  const opened = parseInt((await screen.findByText(/^\d+ of \d+$/)).props.children, 10);
  fireEvent.press(screen.getByLabelText('Next photo'));
  expect(await screen.findByText(new RegExp(`^${opened + 1} of \\d+$`))).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Share'));
  await waitFor(() => expect(shareFile.mock.calls[0]?.[0].mimeType).toBe('image/jpeg'));
});
