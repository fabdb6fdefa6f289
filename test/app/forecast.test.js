import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('the forecast opens on a SKU with both methods’ past error, and its CSV is shared', async () => {
  const device = await renderApp('analyst-marta');
  fireEvent.press(await screen.findByRole('tab', { name: 'Forecast' }));
  expect(await screen.findByText(/^Forecast for /)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Off by \d+% on average/)).toHaveLength(2);

  fireEvent.press(screen.getByRole('radio', { name: '6 months' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());

  const [{ name, bytes }] = device.shareFile.mock.calls[0];
  expect(name).toMatch(/^forecast-.+\.csv$/);
  expect(String(Buffer.from(bytes)).match(/,Forecast,/g)).toHaveLength(6);
});
