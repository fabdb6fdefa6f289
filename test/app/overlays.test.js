import { act, fireEvent, render, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { NumberField } from '../../src/components/NumberField';
import { Select } from '../../src/components/Select';
import { Sheet } from '../../src/components/Sheet';
import { DeviceContext } from '../../src/context/DeviceContext';
import { FeedbackProvider, useFeedback } from '../../src/context/FeedbackContext';
import { LayoutProvider } from '../../src/context/LayoutContext';
import '../../src/locales';

function Scene({ sheet = true, dialog }) {
  const { confirm, toast } = useFeedback();
  const ask = async () => toast((await confirm({ title: 'Sure?', confirmLabel: 'Yes' })) ? 'Agreed' : 'Declined');
  return (
    sheet && (
      <Sheet title="Order">
        <NumberField label="Quantity" onChange={() => {}} />
        <Button label="Ask" onPress={ask} />
        <Button label="Fail" onPress={() => toast('Not saved', { tone: 'danger' })} />
        {dialog && <Dialog title={dialog} />}
      </Sheet>
    )
  );
}

const Providers = ({ children }) => (
  <DeviceContext value={{}}>
    <LayoutProvider>
      <FeedbackProvider>{children}</FeedbackProvider>
    </LayoutProvider>
  </DeviceContext>
);

const show = (scene) => render(scene, { wrapper: Providers });
const nativeModals = () => screen.UNSAFE_queryAllByType(Modal);
const press = (label) => act(async () => void fireEvent.press(screen.getByLabelText(label)));

test('a question comes over a sheet, which keeps what was typed, and iOS is given one modal for both', async () => {
  show(<Scene />);
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
  await press('Ask');
  expect(await screen.findByText('Sure?')).toBeOnTheScreen();
  expect(nativeModals()).toHaveLength(Platform.select({ ios: 1, android: 2 }));

  await press('Yes');
  expect(await screen.findByText('Agreed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
});

test('a dialog in a sheet follows its props, and leaves nothing behind when both close at once', () => {
  show(<Scene dialog="First" />);
  screen.rerender(<Scene dialog="Second" />);
  expect(screen.getByText('Second')).toBeOnTheScreen();

  screen.rerender(<Scene sheet={false} />);
  expect(nativeModals()).toEqual([]);
});

test('a toast shows over the open sheet, and stays when that closes', async () => {
  show(<Scene />);
  await press('Fail');
  expect(within(nativeModals()[0]).getByText('Not saved')).toBe(screen.getByText('Not saved'));

  screen.rerender(<Scene sheet={false} />);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a toast whose time runs out just as the next arrives does not take that one with it', () => {
  jest.useFakeTimers();
  const { toast } = renderHook(useFeedback, { wrapper: Providers }).result.current;
  act(() => toast('Saved'));
  act(() => {
    toast('Not saved', { tone: 'danger' });
    jest.runOnlyPendingTimers();
  });
  jest.useRealTimers();
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('a search opens over a dialog, and gives its choice back to it', async () => {
  const options = ['Oslo', 'Lima'].map((name) => ({ value: name, label: name }));
  const onChange = jest.fn();
  show(
    <Dialog title="Place">
      <Select searchable label="City" options={options} onChange={onChange} />
    </Dialog>,
  );
  await press('City');
  fireEvent.changeText(screen.getByLabelText('Search'), 'li');
  await waitFor(() => expect(screen.queryByText('Oslo')).toBeNull());
  fireEvent.press(screen.getByText('Lima'));
  expect(onChange).toHaveBeenCalledWith('Lima');
  expect(screen.queryByLabelText('Search')).toBeNull();
  expect(screen.getByText('Place')).toBeOnTheScreen();
});

test('a number pad has a key that closes it', () => {
  show(<Scene />);
  expect(screen.getByLabelText('Quantity')).toHaveProp('enterKeyHint', 'done');
});
