import { File } from 'node:buffer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

const press = async (text) => fireEvent.press((await screen.findAllByText(text)).at(-1));

test('an analyst sees who is late, opens that distributor, and shares one of its files', async () => {
  const { shareFile } = await renderApp('analyst-marta');
  await press('Portal');
  expect(await screen.findByLabelText(/^Harbour Cash & Carry, .*: Missing\. Upload it$/)).toBeOnTheScreen();

  await press('Harbour Cash & Carry');
  expect(await screen.findByText('Active outlets')).toBeOnTheScreen();
  await press('Settings');
  expect(await screen.findAllByText('Its column')).not.toHaveLength(0);

  await press('Overview');
  await press('History');
  await press('Published');
  await press('Original file');
  await waitFor(() => expect(shareFile.mock.calls[0]?.[0].name).toMatch(/\.(csv|xlsx)$/));
});

test('a picked file is read, previewed and discarded', async () => {
  const { pickSpreadsheet } = await renderApp('analyst-tomas');
  const text = 'Date,Outlet name,SKU,Units\n2020-01-01,Kiosk,NEW-1,7\n2020-01-31,Kiosk,NEW-1,many';
  pickSpreadsheet.mockResolvedValue({ name: 'old.csv', size: text.length, part: new File([text], 'old.csv') });

  await press('Portal');
  await press('Upload report');
  await press('Choose a file');
  await press('Confirm columns');
  expect(await screen.findByText('1 bad row')).toBeOnTheScreen();
  await press('Add it as a new product');
  expect(screen.getByLabelText('Publish')).toBeDisabled();
  await press('Skip this row');
  expect(screen.getByLabelText('Publish')).toBeEnabled();

  fireEvent.press(screen.getByLabelText('Discard this upload'));
  await press('Discard');
  expect(await screen.findByText('Distributors')).toBeOnTheScreen();
});

test('an unknown unit is asked about, and its rows count as answered', async () => {
  const { pickSpreadsheet } = await renderApp('analyst-tomas');
  const text = 'Date,Outlet name,SKU,Units per case,Qty,Unit\n2020-01-02,Kiosk,NEW-1,12,7,trays';
  pickSpreadsheet.mockResolvedValue({ name: 'trays.csv', size: text.length, part: new File([text], 'trays.csv') });

  await press('Portal');
  await press('Upload report');
  await press('Choose a file');
  expect(await screen.findByText('How are rows marked “trays” counted?')).toBeOnTheScreen();
  await press('In cases');
  await press('Confirm columns');
  expect(await screen.findAllByText('84')).toHaveLength(2);
});
