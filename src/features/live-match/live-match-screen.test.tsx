import { act, fireEvent, screen } from '@testing-library/react-native';

import type { MatchDetail, MatchSnapshot, PlayState, SetScore } from '@/api';
import {
  buildErrorResponse,
  buildMatch,
  buildMatchDetail,
  buildSnapshot,
  createFakeApi,
  renderScreen,
} from '@dev/testing';

import { LiveMatchScreen } from './live-match-screen';

const params = { matchId: 'match-1' };

function buildLiveSnapshot(setScores: SetScore[], play: Partial<PlayState> = {}): MatchSnapshot {
  return buildSnapshot({
    status: 'live',
    setScores,
    play: { isSetWon: false, servingSide: 'home', rallyWinners: 'H', ...play },
  });
}

async function renderMatch(snapshot: Partial<MatchSnapshot>, roles: Partial<MatchDetail> = {}) {
  const detail = buildMatchDetail({ match: buildMatch({ snapshot }), ...roles });
  const api = createFakeApi().on('GET', '/matches/{matchId}', detail);
  const result = await renderScreen(LiveMatchScreen, { api, params });
  await screen.findByText('Pool A · Court 1');
  return { ...result, api };
}

it('shows each point from the socket without a request', async () => {
  const { socket, api } = await renderMatch(buildLiveSnapshot([{ home: 14, away: 12 }]));
  const snapshot = { ...buildLiveSnapshot([{ home: 14, away: 13 }]), matchVersion: 2 };

  act(() => {
    socket.accept();
    socket.deliver({ type: 'point', snapshot });
  });

  await screen.findByLabelText('Lead, point by point. Reef Sharks ahead by 1');
  expect(screen.getByTestId('live-score-away')).toHaveTextContent('13');
  expect(api.getRequests('GET', '/matches/{matchId}')).toHaveLength(1);
});

it('shows 0–0 for a match that has started without a point', async () => {
  await renderMatch({ status: 'live' });
  expect(screen.getByTestId('live-score-home')).toHaveTextContent('0');
});

it('calls a match point for the team that holds it', async () => {
  const setScores = [
    { home: 17, away: 21 },
    { home: 18, away: 20 },
  ];
  await renderMatch(buildLiveSnapshot(setScores, { setPointSide: 'away', matchPointSide: 'away' }));
  expect(screen.getByText('Match point · Net Gains')).toBeOnTheScreen();
});

it('does not show a timeout that has ended', async () => {
  const timeout = { side: 'home', endsAt: '2020-01-01T00:00:00Z' } as const;
  await renderMatch(buildLiveSnapshot([{ home: 1, away: 0 }], { timeout }));
  expect(screen.getByText('Best of 3, sets to 21')).toBeOnTheScreen();
});

it('warns that the score may be behind while offline', async () => {
  const { setOnline } = await renderMatch(buildLiveSnapshot([{ home: 14, away: 12 }]));
  act(() => setOnline(false));
  expect(await screen.findByText(/This score may be behind/)).toBeOnTheScreen();
});

it('names the team that forfeited', async () => {
  await renderMatch({ status: 'final', resultType: 'forfeit', concedingSide: 'away' });
  expect(screen.getByText('Net Gains forfeited this match.')).toBeOnTheScreen();
});

it.each([
  ['scheduled', { isScorer: true }, 'Start scoring', 'console'],
  ['awaiting_confirmation', { isConfirmer: true }, 'Confirm or dispute', 'confirm'],
  ['awaiting_confirmation', { isCaptain: true }, 'Dispute result', 'confirm'],
  ['disputed', { isOrganizer: true }, 'Review dispute', 'review'],
] as const)(
  'leads from a match that is %s to the job of %j',
  async (status, roles, name, route) => {
    const { getPathname } = await renderMatch({ status }, roles);
    fireEvent.press(screen.getByRole('button', { name }));
    expect(getPathname()).toBe(`/matches/match-1/${route}`);
  },
);

it('offers a spectator no action on a disputed result', async () => {
  await renderMatch({ status: 'disputed' });
  expect(screen.queryByRole('button', { name: /dispute/i })).toBeNull();
});

it('offers My games in place of Retry for a match that no longer exists', async () => {
  const notFound = buildErrorResponse(404, 'match_not_found');
  const api = createFakeApi().on('GET', '/matches/{matchId}', notFound);
  await renderScreen(LiveMatchScreen, { api, params });
  expect(await screen.findByRole('button', { name: 'Go to My games' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('explains a match that no longer exists', async () => {
  const notFound = buildErrorResponse(404, 'match_not_found');
  const api = createFakeApi().on('GET', '/matches/{matchId}', notFound);
  await renderScreen(LiveMatchScreen, { api, params });
  expect(await screen.findByText(/no longer on the schedule/)).toBeOnTheScreen();
});
