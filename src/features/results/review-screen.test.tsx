import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Decision, MatchSnapshot, RejectedLog } from '@/api';
import { parseEvents } from '@dev/cases/event-notation';
import { buildEndedMatch, buildMatchDetail, createFakeApi, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';

import { ReviewScreen } from './review-screen';

const DECISION_PATH = '/matches/{matchId}/decision';

const DISPUTE: Decision = {
  id: 'decision-1',
  matchId: 'match-1',
  action: 'dispute',
  authorSide: 'away',
  reason: 'Our point was undone by mistake.',
  setScores: [],
  decidedAt: '2030-06-15T08:55:00Z',
};

const REJECTED_LOG: RejectedLog = {
  id: 'log-1',
  authorName: 'Sara Conti',
  uploadedAt: '2030-06-15T08:56:00Z',
  events: parseEvents('HA'),
  setScores: [
    { home: 10, away: 21 },
    { home: 12, away: 21 },
  ],
  isMatchWon: true,
};

interface ReviewOptions {
  snapshot?: Partial<MatchSnapshot>;
  isOrganizer?: boolean;
}

async function renderReview({ snapshot, isOrganizer = true }: ReviewOptions = {}) {
  const match = buildEndedMatch({ status: 'disputed', ...snapshot });
  const api = createFakeApi()
    .on(
      'GET',
      '/matches/{matchId}',
      buildMatchDetail({ match, isOrganizer, isCaptain: !isOrganizer }),
    )
    .on('GET', '/matches/{matchId}/events', {
      match,
      events: parseEvents('HAU'),
      isBoundElsewhere: false,
    })
    .on('GET', '/matches/{matchId}/history', {
      decisions: [DISPUTE],
      rejectedLogs: isOrganizer ? [REJECTED_LOG] : [],
    })
    .on('POST', DECISION_PATH, buildEndedMatch({ status: 'final', matchVersion: 99 }));
  await renderScreen(ReviewScreen, { api, params: { matchId: 'match-1' } });
  await screen.findByText('Our point was undone by mistake.');
  return { getDecisions: () => api.getRequests('POST', DECISION_PATH).map(({ body }) => body) };
}

test('says whose captain disputed, and when in venue time', async () => {
  await renderReview();

  expect(screen.getByText(/^Net Gains’s captain · .* 10:55$/)).toBeOnTheScreen();
});

test('shows an undone point and its undo, with their times', async () => {
  await renderReview();

  expect(await screen.findByLabelText('11:00:00, Net Gains, 1–1, undone')).toBeOnTheScreen();
  expect(screen.getByLabelText('11:00:00, Undo, 1–0')).toBeOnTheScreen();
});

test('upholds the submitted score', async () => {
  const { getDecisions } = await renderReview();

  await pressControl('Uphold 2–0');
  await pressControl('Uphold the result');

  await waitFor(() => expect(getDecisions()).toEqual([{ action: 'resolve' }]));
});

test('resolves with a changed score', async () => {
  const { getDecisions } = await renderReview();

  await pressControl('Set the score');
  fireEvent.changeText(screen.getByLabelText('Set 2, Net Gains'), '19');
  await pressControl('Make it final');

  const setScores = [
    { home: 21, away: 18 },
    { home: 21, away: 19 },
  ];
  await waitFor(() => expect(getDecisions()).toEqual([{ action: 'resolve', setScores }]));
});

test.each([
  ['a changed score', 'Set 2, Net Gains', '19'],
  ['a typed note', 'Note for the captains (optional)', 'Checked with both teams'],
])('asks before closing the sheet with %s', async (_description, label, text) => {
  await renderReview();
  await pressControl('Set the score');
  fireEvent.changeText(screen.getByLabelText(label), text);

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('closes an unchanged sheet without asking', async () => {
  await renderReview();
  await pressControl('Set the score');

  await pressControl('Close');

  expect(screen.queryByLabelText('Set 2, Net Gains')).not.toBeOnTheScreen();
});

test('takes the score of a rejected log', async () => {
  const { getDecisions } = await renderReview();

  await pressControl('Use this score');
  await pressControl('Make it final');

  await waitFor(() =>
    expect(getDecisions()).toEqual([{ action: 'resolve', setScores: REJECTED_LOG.setScores }]),
  );
});

test('needs a reason to replace a final result', async () => {
  const { getDecisions } = await renderReview({ snapshot: { status: 'final' } });

  await pressControl('Use this score');
  await pressControl('Make it final');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getDecisions()).toEqual([]);
});

test('offers nothing to uphold when the winning point was undone', async () => {
  await renderReview({
    snapshot: {
      setScores: [
        { home: 21, away: 18 },
        { home: 20, away: 15 },
      ],
    },
  });

  expect(screen.queryByRole('button', { name: /^Uphold/ })).not.toBeOnTheScreen();
});

test('a captain reads the record without the organizer’s actions', async () => {
  await renderReview({ isOrganizer: false });

  expect(screen.queryByRole('button', { name: 'Set the score' })).not.toBeOnTheScreen();
});
