import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('the dashboard opens on answers, narrows to a finding and shares a card', async () => {
  const device = await renderApp('analyst-marta');
  expect(await screen.findByText(/^\d+ of \d+ active outlets bought any SKU$/)).toBeOnTheScreen();

  fireEvent.press(screen.getAllByText(/^Closing the gap/)[0]);
  expect(await screen.findByText(/active outlets bought it$/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Export Sell-in by month as CSV'));
  await waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'text/csv' })));

  fireEvent.press(screen.getByLabelText('Clear filters'));
  expect(await screen.findByText('Distribution by SKU')).toBeOnTheScreen();
});
