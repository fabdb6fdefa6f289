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
