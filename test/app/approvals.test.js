import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const pressFirst = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);

test('a supervisor shares a document, and reads why an order has a warning', async () => {
  const { shareFile } = await renderApp('supervisor-priya');
  await pressFirst('Approvals');

  await pressFirst(/^To deliver \(\d+\)$/);
  await pressFirst('PDF');
  await waitFor(() => expect(shareFile.mock.calls[0]?.[0].mimeType).toBe('application/pdf'));

  await pressFirst(/^Waiting \(\d+\)$/);
  await pressFirst('Price differs');
  expect(await screen.findByText(/^The catalogue price is/)).toBeOnTheScreen();
  await pressFirst('Next order');
  await waitFor(() => expect(screen.queryByText(/^The catalogue price is/)).toBeNull());
});
