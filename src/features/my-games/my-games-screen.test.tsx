import { act, screen, userEvent } from '@testing-library/react-native';

import type { MyGames } from '@/api';
import {
  buildEndedMatch,
  buildMatch,
  buildTournamentSummary,
  createFakeApi,
  renderScreen,
} from '@dev/testing';

import { MyGamesScreen } from './my-games-screen';

const MINUTE_MS = 60_000;

function buildMyGames(overrides: Partial<MyGames> = {}): MyGames {
  return {
    matchesToScore: [],
    resultsToConfirm: [],
    disputesToResolve: [],
    upcomingMatches: [],
    tournaments: [{ summary: buildTournamentSummary({ status: 'running' }), role: 'player' }],
    ...overrides,
  };
}

function renderMyGames(overrides?: Partial<MyGames>) {
  return renderScreen(MyGamesScreen, {
    api: createFakeApi().on('GET', '/me/games', buildMyGames(overrides)),
  });
}

test('leads a user without games to Discover', async () => {
  const { getPathname } = await renderMyGames({ tournaments: [] });

  await userEvent.press(await screen.findByRole('button', { name: 'Find a tournament' }));

  expect(getPathname()).toBe('/');
});

test.each([
  ['resultsToConfirm', /^Confirm the result/, '/matches/match-1/confirm'],
  ['disputesToResolve', /^Settle a dispute/, '/matches/match-1/review'],
  ['upcomingMatches', /^Reef Sharks v Net Gains/, '/matches/match-1'],
])('a match in %s opens its screen', async (listName, name, expectedPathname) => {
  const { getPathname } = await renderMyGames({ [listName]: [buildEndedMatch()] });

  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getPathname()).toBe(expectedPathname);
});

test('leads an organizer to the teams that await approval', async () => {
  const summary = buildTournamentSummary({ status: 'open' });
  const { getPathname } = await renderMyGames({
    tournaments: [{ summary, role: 'organizer', pendingTeamCount: 2 }],
  });

  await userEvent.press(await screen.findByRole('button', { name: /^2 teams to approve/ }));

  expect(getPathname()).toBe(`/tournaments/${summary.id}/teams`);
});

test('says how long is left to confirm', async () => {
  const endedAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();

  await renderMyGames({ resultsToConfirm: [buildEndedMatch({ endedAt })] });

  expect(await screen.findByText('Reef Sharks 2–0 Net Gains · 23 h left')).toBeOnTheScreen();
});

test('offers a live match for scoring before an earlier scheduled one', async () => {
  const live = buildMatch({
    id: 'match-2',
    scheduledAt: '2030-06-15T15:00:00+02:00',
    snapshot: { status: 'live' },
  });
  const { getPathname } = await renderMyGames({ matchesToScore: [buildMatch(), live] });

  await userEvent.press(await screen.findByRole('button', { name: 'Continue scoring' }));

  expect(getPathname()).toBe('/matches/match-2/console');
});

test('cannot start scoring a match whose teams are unknown', async () => {
  await renderMyGames({ matchesToScore: [buildMatch({ awayTeam: undefined })] });

  expect(await screen.findByRole('button', { name: 'Start scoring' })).toBeDisabled();
});

test('a result to confirm appears when its match ends', async () => {
  const { api, socket } = await renderMyGames();
  await screen.findByText('Riviera Summer Open');
  const match = buildEndedMatch();
  api.on('GET', '/me/games', buildMyGames({ resultsToConfirm: [match] }));

  act(socket.accept);
  act(() => socket.deliver({ type: 'match_status', snapshot: match.snapshot }));

  expect(await screen.findByText('Confirm the result')).toBeOnTheScreen();
});

test('keeps its content under a banner when the connection is lost', async () => {
  const { setOnline } = await renderMyGames();
  await screen.findByText('Riviera Summer Open');

  act(() => setOnline(false));

  expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Riviera Summer Open')).toBeOnTheScreen();
});
