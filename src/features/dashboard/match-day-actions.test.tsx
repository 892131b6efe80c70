import { act, screen, waitFor } from '@testing-library/react-native';

import { buildEndedMatch, buildMatch, buildSnapshot } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { DECISION_PATH, ORGANIZER, renderDashboard, SCORER } from '@dev/testing/render-dashboard';

const SHIFT_PATH = '/tournaments/{tournamentId}/schedule/shift';

function buildAwaitingMatch(id: string, matchVersion: number) {
  const snapshot = buildSnapshot({ ...buildEndedMatch().snapshot, matchId: id, matchVersion });
  return buildMatch({ id, snapshot });
}

async function openShiftOfTwoDays() {
  const { api } = await renderDashboard([
    buildMatch({ scheduledAt: '2030-06-15T17:00:00+02:00' }),
    buildMatch({ id: 'match-2', scheduledAt: '2030-06-16T09:00:00+02:00' }),
  ]);
  api.on('POST', SHIFT_PATH);
  await pressControl('More actions');
  await pressControl('Shift the schedule');
  return { getShift: () => api.getRequests('POST', SHIFT_PATH)[0]?.body };
}

test('a shift leaves later days as they are', async () => {
  const { getShift } = await openShiftOfTwoDays();

  await pressControl('Shift matches');

  await waitFor(() => expect(getShift()).toEqual({ minutes: 15, date: '2030-06-15' }));
});

test('a shift can include later days', async () => {
  const { getShift } = await openShiftOfTwoDays();

  await pressControl('Later days too', 'switch');
  await pressControl('Shift matches');

  await waitFor(() => expect(getShift()).toEqual({ minutes: 15 }));
});

test('finalises every waiting result at the version on screen', async () => {
  const { api } = await renderDashboard([
    buildAwaitingMatch('match-1', 4),
    buildAwaitingMatch('match-2', 6),
  ]);

  await pressControl('Finalise all 2');
  await pressControl('Make them final');

  await screen.findByText('2 results are final');
  expect(api.getRequests('POST', DECISION_PATH).map(({ body }) => body)).toEqual([
    { action: 'finalise', expectedMatchVersion: 4 },
    { action: 'finalise', expectedMatchVersion: 6 },
  ]);
});

test('the organizer starts their own match without a connection', async () => {
  const { setOnline, getPathname } = await renderDashboard([buildMatch({ scorer: ORGANIZER })]);
  await screen.findByRole('button', { name: 'Start now' });
  await act(async () => setOnline(false));

  await pressControl('Start now');

  await waitFor(() => expect(getPathname()).toBe('/matches/match-1/console'));
});

test('lists a scorer whose team plays at that time last, and says so', async () => {
  const { api, services } = await renderDashboard([
    buildMatch({ scheduledAt: '2030-06-15T17:00:00+02:00' }),
  ]);
  api.on('GET', '/tournaments/{tournamentId}/scorers', [
    { ...SCORER, teamName: 'Net Gains' },
    ORGANIZER,
  ]);
  await act(() => services.queryClient.invalidateQueries());

  await pressControl('Assign scorer');

  expect((await screen.findAllByRole('radio')).at(-1)).toHaveTextContent(/plays at 17:00/);
});
