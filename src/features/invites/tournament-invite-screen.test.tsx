import { buildErrorResponse, buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TournamentInviteScreen } from './tournament-invite-screen';

function openInvite(reply: object, code = 'K7M2QX9PDA') {
  const api = createFakeApi().on('POST', '/invites/{code}', reply);
  return renderScreen(TournamentInviteScreen, { api, params: { code } });
}

test('goes straight to the tournament', async () => {
  const { getPathname } = await openInvite(buildTournament({ id: 'open-1' }));

  await waitFor(() => expect(getPathname()).toBe('/tournaments/open-1'));
});

test('says that a tournament is full, and still leads to it', async () => {
  const { getPathname } = await openInvite(buildTournament({ id: 'full-1', openSpots: 0 }));

  expect(await screen.findByText('Every spot is taken')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'See the tournament' }));

  expect(getPathname()).toBe('/tournaments/full-1');
});

test('names a cancelled tournament', async () => {
  await openInvite(buildTournament({ status: 'cancelled' }));

  expect(await screen.findByText(/has cancelled Riviera Summer Open/)).toBeOnTheScreen();
});

test('explains a replaced link', async () => {
  await openInvite(buildErrorResponse(404, 'invite_not_found'));

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});

test('explains a truncated link without asking the server', async () => {
  const { api } = await openInvite(buildTournament(), 'K7M2Q');

  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/invites/{code}')).toEqual([]);
});

test('opens by itself when the connection returns', async () => {
  const { api, setOnline, getPathname } = await renderScreen(TournamentInviteScreen, {
    params: { code: 'K7M2QX9PDA' },
  });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  act(() => setOnline(false));

  api.on('POST', '/invites/{code}', buildTournament({ id: 'open-1' }));
  act(() => setOnline(true));

  await waitFor(() => expect(getPathname()).toBe('/tournaments/open-1'));
});
