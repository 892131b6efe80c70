import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAccount,
  buildErrorResponse,
  createFakeApi,
  renderScreen,
  type FakeApi,
} from '@dev/testing';

import { EditProfileScreen } from './edit-profile-screen';

async function saveName(api: FakeApi, name: string) {
  const rendered = await renderScreen(EditProfileScreen, { api });
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return rendered;
}

test('saves the trimmed name and returns to the profile', async () => {
  const api = createFakeApi().on('PUT', '/me/profile', buildAccount());

  const { getPathname } = await saveName(api, '  Zoë 🏐 ');

  await waitFor(() => expect(getPathname()).toBe('/profile'));
  expect(api.getRequests('PUT', '/me/profile')[0]?.body).toMatchObject({ displayName: 'Zoë 🏐' });
});

test('names the limit of a name that is too long', async () => {
  await saveName(createFakeApi(), 'x'.repeat(61));

  expect(await screen.findByRole('alert')).toHaveTextContent(/60 characters/);
});

test('shows the server’s refusal on the field that it names', async () => {
  const refusal = buildErrorResponse(422, 'validation_failed', {
    fields: [{ name: 'birthDate', code: 'in_future' }],
  });

  await saveName(createFakeApi().on('PUT', '/me/profile', refusal), 'Zoë');

  expect(await screen.findByRole('alert')).toHaveTextContent(/in the future/);
});

test('keeps what was typed when saving fails', async () => {
  await saveName(createFakeApi(), 'Zoë');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Sideout/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Zoë');
});
