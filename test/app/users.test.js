import { fireEvent, screen } from '@testing-library/react-native';
import { newSupplier } from './support/newSupplier';
import { AS_READ, renderApp, renderOn } from './support/renderApp';

// fireEvent gives back the handler's promise, which for a question lasts until it is answered.
const press = async (name, role = 'button') => void fireEvent.press(await screen.findByRole(role, { name }));

test('an admin invites an agent, and finds the invitation among the users', async () => {
  const email = `agent.${process.pid}.${Date.now()}@example.com`;
  await renderApp('admin-owen');

  await press(/^Users/);
  await press('Invite');
  fireEvent.changeText(await screen.findByLabelText('E-mail addresses'), email);
  await press(/^Agent/, 'checkbox');
  await press('Send invitation');
  expect(await screen.findByText(email, AS_READ)).toBeOnTheScreen();
});

test('before deactivating an agent, the admin is told of work that may be unsent', async () => {
  await renderApp('admin-owen');

  await press(/^Users/);
  await press(/Ben Carter/);
  await press(/^Deactivate/);
  expect(await screen.findByText(/still on their phone/)).toBeOnTheScreen();
});

test('a logo that is too large is refused before it is sent', async () => {
  await renderApp('admin-priya', { pickImage: async () => ({ name: 'logo.png', size: 6e6 }) });

  await press(/^Company details/);
  expect(await screen.findByDisplayValue('Northgate Distribution Ltd')).toBeOnTheScreen();
  await press(/Change the logo/);
  expect(await screen.findByText('The file is larger than the limit of 5 MB.')).toBeOnTheScreen();
});

test('saving roles does not give back one that a colleague has taken meanwhile', async () => {
  const { device, api } = await newSupplier('admin');
  await api.post('/invitations', {
    emails: [`both.${process.pid}.${Date.now()}@example.com`],
    roles: ['analyst', 'admin'],
  });
  const [{ id }] = (await api.get('/users')).data.users;
  renderOn(device);

  await press(/^Users/);
  await press(/Invited/);
  await press(/^Analyst/, 'checkbox');
  await api.put(`/invitations/${id}/roles`, { roles: ['analyst'] });
  await press('Save roles');
  expect(await screen.findByText(/Someone else has just changed these roles/)).toBeOnTheScreen();
});
