import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newSupplier } from './support/newSupplier';
import { renderOn } from './support/renderApp';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('saving company details keeps what a colleague has changed meanwhile in the other fields', async () => {
  const { device, api } = await newSupplier('admin');
  const details = { legalName: 'Tide Mill Ltd', taxId: 'T1', bankAccount: 'OLD 0001', address: '1 Old Quay' };
  await api.put('/company', details);
  renderOn(device);

  await press(/^Company details/);
  fireEvent.changeText(await screen.findByDisplayValue('1 Old Quay'), '7 New Quay');
  fireEvent.changeText(screen.getByDisplayValue('T1'), '');
  await api.put('/company', { ...details, bankAccount: 'NEW 0042' });
  await press('Save');

  expect(await screen.findByText('Company details saved')).toBeOnTheScreen();
  expect((await api.get('/company')).data).toMatchObject({ taxId: '', bankAccount: 'NEW 0042', address: '7 New Quay' });

  fireEvent.changeText(screen.getByLabelText(/^Tax ID/), 'T1');
  await press('Save');
  await waitFor(async () => expect((await api.get('/company')).data.taxId).toBe('T1'));
  expect(await screen.findByText('Complete')).toBeOnTheScreen();
});
