import { act, screen, waitFor, within } from '@testing-library/react-native';
import moment from 'moment';
import { RefreshControl } from 'react-native';

import { buildEndedMatch, buildErrorResponse, buildMatch, buildSnapshot } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import {
  buildLiveMatch,
  chooseMatchAction,
  DECISION_PATH,
  ORGANIZER,
  renderDashboard,
  SCHEDULE_PATH,
  SCORER,
} from '@dev/testing/render-dashboard';
import { buildBracketMatch } from '@dev/testing/schedule-builders';

const SCORER_PATH = '/matches/{matchId}/scorer';

const findCourtTile = async () => within(await screen.findByLabelText('Court 1'));

describe('a court tile', () => {
  test('is idle until its next match is due', async () => {
    await renderDashboard([buildMatch({ scheduledAt: moment().add(1, 'hour').format() })]);

    expect((await findCourtTile()).getByText('Idle')).toBeOnTheScreen();
  });

  test('counts the minutes of a delay as they pass', async () => {
    jest.useFakeTimers({ now: Date.parse('2030-06-15T11:12:10+02:00'), advanceTimers: true });
    await renderDashboard([buildMatch({ scheduledAt: '2030-06-15T11:00:00+02:00' })]);
    await screen.findByText('Delayed 12 min');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Delayed 13 min')).toBeOnTheScreen();
  });

  test('follows a point without a refetch', async () => {
    const { api, socket } = await renderDashboard([buildLiveMatch()]);
    const tile = await findCourtTile();
    const setScores = [{ home: 5, away: 3 }];

    act(() => {
      socket.accept();
      socket.deliver({
        type: 'point',
        snapshot: buildSnapshot({ status: 'live', matchVersion: 2, setScores }),
      });
    });

    expect(await tile.findByRole('button', { name: /Live, 5–3$/ })).toBeOnTheScreen();
    expect(api.getRequests('GET', SCHEDULE_PATH)).toHaveLength(1);
  });

  test('warns when a team of its next match is playing elsewhere', async () => {
    const court = { id: 'court-2', label: 'Court 2' };
    await renderDashboard([buildLiveMatch({ id: 'match-2', court }), buildMatch()]);

    expect(await screen.findByText('Still on Court 2: Reef Sharks')).toBeOnTheScreen();
  });

  test('cannot start a match whose teams are unknown', async () => {
    await renderDashboard([buildBracketMatch({ round: 1, roundCount: 1, slot: 1 })]);

    expect(await screen.findByText('Waiting for earlier results')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();
  });

  afterEach(() => void jest.useRealTimers());
});

test('starting a match that someone else scores stays on the dashboard', async () => {
  const { api, getPathname } = await renderDashboard([buildMatch({ scorer: SCORER })]);
  api.on('POST', '/matches/{matchId}/start', buildLiveMatch());

  await pressControl('Start now');

  expect(await screen.findByText('Started. Sara Bellini is scoring.')).toBeOnTheScreen();
  expect(getPathname()).toBe('/screen-under-test');
});

test('a dispute shows its reason and leads to the review', async () => {
  const { getPathname } = await renderDashboard([buildEndedMatch({ status: 'disputed' })]);

  await screen.findByText('“Set 2 ended 21–19.”');
  await pressControl('Review Reef Sharks v Net Gains');

  expect(getPathname()).toBe('/matches/match-1/review');
});

test('pulling to refresh finds a scorer who has just opened the invite', async () => {
  const { api } = await renderDashboard([buildMatch()], {}, [ORGANIZER]);
  await screen.findByRole('button', { name: 'Enter result' });
  api.on('GET', '/tournaments/{tournamentId}/scorers', [ORGANIZER, SCORER]);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByRole('button', { name: 'Assign scorer' })).toBeOnTheScreen();
});

test('Finalise carries the version of the score on screen', async () => {
  const { api } = await renderDashboard([buildEndedMatch({ matchVersion: 4 })]);

  await pressControl('Finalise Reef Sharks v Net Gains');

  await screen.findByText('Result is final');
  expect(api.getRequests('POST', DECISION_PATH)[0]?.body).toEqual({
    action: 'finalise',
    expectedMatchVersion: 4,
  });
});

test('replacing a scorer whose device is bound asks for confirmation', async () => {
  const { api } = await renderDashboard([buildLiveMatch()]);
  api.on('PUT', SCORER_PATH, buildErrorResponse(409, 'hand_over_unconfirmed'));
  await chooseMatchAction('Change scorer');
  await pressControl(/^Giulia Rossi/, 'radio');
  await screen.findByText('Take the match from Sara Bellini?');

  api.on('PUT', SCORER_PATH, buildLiveMatch({ scorer: ORGANIZER }));
  await pressControl('Hand over');

  await screen.findByText('Giulia Rossi scores this match');
  expect(api.getRequests('PUT', SCORER_PATH)[1]?.body).toEqual({
    scorerId: 'user-1',
    confirmHandOver: true,
  });
});

test('an earlier shift sends negative minutes', async () => {
  const shiftPath = '/tournaments/{tournamentId}/schedule/shift';
  const { api } = await renderDashboard([buildMatch()]);
  api.on('POST', shiftPath);
  await pressControl('More actions');
  await pressControl('Shift the schedule');

  await pressControl('Earlier', 'radio');
  await pressControl('30 min', 'checkbox');
  await pressControl('Shift matches');

  await waitFor(() =>
    expect(api.getRequests('POST', shiftPath)[0]?.body).toEqual({ minutes: -30 }),
  );
});

test('the schedule cannot be discarded once a match has started', async () => {
  await renderDashboard([buildLiveMatch()]);

  await pressControl('More actions');

  expect(screen.getByRole('button', { name: 'Discard the schedule' })).toBeDisabled();
});

test('a schedule needs two teams', async () => {
  await renderDashboard([], { status: 'open', confirmedCount: 1 });

  expect(await screen.findByRole('button', { name: 'Generate schedule' })).toBeDisabled();
});

test('a player gets no organizer’s controls', async () => {
  await renderDashboard([buildMatch()], { isOrganizer: false });

  expect(await screen.findByText('For the organizer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});
