import { screen, userEvent } from '@testing-library/react-native';

import type { AccountDeletionPreview } from '@/api';
import { createFakeApi, renderScreen, type FakeApi } from '@dev/testing';

import { DeleteAccountScreen } from './delete-account-screen';

const PREVIEW: AccountDeletionPreview = {
  cancelledTournamentNames: ['Riviera Summer Open'],
  teams: [{ teamName: 'Reef Sharks', effect: 'captaincy_passes', newCaptainName: 'Marco' }],
};

const createApi = () => createFakeApi().on('GET', '/me/deletion-preview', PREVIEW);

async function deleteAccount(api: FakeApi) {
  const { services } = await renderScreen(DeleteAccountScreen, { api });
  await userEvent.press(await screen.findByRole('button', { name: 'Delete my account' }));
  await userEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
  return services.sessionStore;
}

test('lists what deletion will do', async () => {
  await renderScreen(DeleteAccountScreen, { api: createApi() });

  expect(await screen.findByText('Riviera Summer Open')).toBeOnTheScreen();
  expect(screen.getByText('Marco becomes captain')).toBeOnTheScreen();
});

test('offers no deletion until its effects are known', async () => {
  await renderScreen(DeleteAccountScreen);

  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.queryByRole('button', { name: 'Delete my account' })).not.toBeOnTheScreen();
});

test('ends the session once the account is deleted', async () => {
  const sessionStore = await deleteAccount(createApi().on('DELETE', '/me'));

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(sessionStore.getState().session).toBeNull();
});

test('stays signed in when the request fails', async () => {
  const sessionStore = await deleteAccount(createApi());

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach Sideout/);
  expect(sessionStore.getState().session).not.toBeNull();
});
