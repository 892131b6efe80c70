import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MatchDetail, MatchSnapshot } from '@/api';
import {
  buildEndedMatch,
  buildErrorResponse,
  buildMatchDetail,
  createFakeApi,
  renderScreen,
} from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';

import { ConfirmResultScreen } from './confirm-result-screen';

const DECISION_PATH = '/matches/{matchId}/decision';
const CONFIRMING_CAPTAIN = { isCaptain: true, isConfirmer: true };

async function renderResult(roles: Partial<MatchDetail>, snapshot: Partial<MatchSnapshot> = {}) {
  const detail = buildMatchDetail({
    match: buildEndedMatch({ matchVersion: 7, ...snapshot }),
    ...roles,
  });
  const api = createFakeApi()
    .on('GET', '/matches/{matchId}', detail)
    .on('POST', DECISION_PATH, buildEndedMatch({ matchVersion: 9, status: 'final' }));
  const rendered = await renderScreen(ConfirmResultScreen, { api, params: { matchId: 'match-1' } });
  await screen.findByText('Reef Sharks');
  const getDecisions = () => api.getRequests('POST', DECISION_PATH).map(({ body }) => body);
  return { ...rendered, getDecisions };
}

async function sendDispute(reason: string) {
  await pressControl('Dispute');
  fireEvent.changeText(screen.getByLabelText('What went wrong?'), reason);
  await pressControl('Send to organizer');
}

test('confirms the version of the score that the captain saw', async () => {
  const { getDecisions } = await renderResult(CONFIRMING_CAPTAIN);

  await pressControl('Confirm');

  expect(await screen.findByText('This result is final.')).toBeOnTheScreen();
  expect(getDecisions()).toEqual([{ action: 'confirm', expectedMatchVersion: 7 }]);
});

test('says so when the score changed before the confirmation arrived', async () => {
  const { api } = await renderResult(CONFIRMING_CAPTAIN);
  api.on('POST', DECISION_PATH, buildErrorResponse(409, 'match_version_conflict'));

  await pressControl('Confirm');

  expect(await screen.findByText(/score has just changed/)).toBeOnTheScreen();
});

test('gives the deadline in venue time', async () => {
  await renderResult(CONFIRMING_CAPTAIN, { endedAt: '2030-06-15T08:52:00Z' });

  expect(screen.getByText(/becomes final .* at 10:52/)).toBeOnTheScreen();
});

test('sends a dispute with its trimmed reason', async () => {
  const { getDecisions } = await renderResult(CONFIRMING_CAPTAIN);

  await sendDispute(' The last point was out. ');

  await waitFor(() =>
    expect(getDecisions()).toEqual([{ action: 'dispute', reason: 'The last point was out.' }]),
  );
});

test.each([
  ['too short', '  Wrong      ', /at least 10 characters/],
  ['too long', 'x'.repeat(501), /500 characters/],
])('refuses a reason that is %s', async (_description, reason, message) => {
  const { getDecisions } = await renderResult(CONFIRMING_CAPTAIN);

  await sendDispute(reason);

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(getDecisions()).toEqual([]);
});

test('the other captain can dispute but not confirm', async () => {
  await renderResult({ isCaptain: true });

  expect(screen.getByRole('button', { name: 'Dispute' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

test('the organizer can finalise a result that a captain has yet to answer', async () => {
  const { getDecisions } = await renderResult({ isOrganizer: true });

  await pressControl('Make it final');

  await waitFor(() =>
    expect(getDecisions()).toEqual([{ action: 'finalise', expectedMatchVersion: 7 }]),
  );
});

test('a match that the scorer reopens can be disputed but not confirmed', async () => {
  const { socket } = await renderResult(CONFIRMING_CAPTAIN);

  act(socket.accept);
  const { snapshot } = buildEndedMatch({ matchVersion: 8, status: 'live' });
  act(() => socket.deliver({ type: 'match_status', snapshot }));

  expect(await screen.findByText(/scorer has reopened/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dispute' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});
