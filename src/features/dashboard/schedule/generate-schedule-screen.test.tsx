import { screen, waitFor } from '@testing-library/react-native';

import type { SchedulePreview } from '@/api';
import { buildErrorResponse, buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { fillInput, pressControl } from '@dev/testing/interactions';
import { buildEnrolment, buildSchedule } from '@dev/testing/schedule-builders';

import { GenerateScheduleScreen } from './generate-schedule-screen';
import { createDefaultSettings } from './schedule-settings';

const TOURNAMENT_PATH = '/tournaments/{tournamentId}';
const SCHEDULE_PATH = '/tournaments/{tournamentId}/schedule';
const PREVIEW_PATH = '/tournaments/{tournamentId}/schedule/preview';
const TOURNAMENT = buildTournament({ isOrganizer: true, confirmedCount: 8 });
const PREVIEW: SchedulePreview = {
  pools: [],
  poolMatchCount: 12,
  bracketMatchCount: 3,
  qualifierCount: 4,
  startsAt: '2030-06-15T09:00:00+02:00',
  endsAt: '2030-06-15T17:00:00+02:00',
  overrunMinutes: 0,
};

function createApi() {
  return createFakeApi().on('GET', TOURNAMENT_PATH, TOURNAMENT).on('POST', PREVIEW_PATH, PREVIEW);
}

function renderGenerator(api = createApi()) {
  return renderScreen(GenerateScheduleScreen, { api, params: { tournamentId: TOURNAMENT.id } });
}

test('Generate sends the settings and returns to the dashboard', async () => {
  const { api, getPathname } = await renderGenerator();
  api.on('POST', SCHEDULE_PATH, () => {
    api.on('GET', TOURNAMENT_PATH, { ...TOURNAMENT, status: 'running' });
    return buildSchedule();
  });

  await fillInput('Match slot', '45');
  await pressControl('Third-place match', 'switch');
  await pressControl('Generate');

  await waitFor(() => expect(getPathname()).toBe('/tournaments/tournament-1/dashboard'));
  expect(api.getRequests('POST', SCHEDULE_PATH)[0]?.body).toEqual({
    poolCount: 2,
    advancePerPool: 2,
    dayStartTime: '09:00',
    dayEndTime: '21:00',
    slotMinutes: 45,
    hasThirdPlaceMatch: true,
  });
});

test.each([
  [{ overrunMinutes: 90 }, 'Runs over by 1 h 30 min'],
  [{ typicalMatchMinutes: 75 }, /take about 75 minutes/],
])('a preview with %o shows a warning', async (overrides, warning) => {
  await renderGenerator(createApi().on('POST', PREVIEW_PATH, { ...PREVIEW, ...overrides }));

  expect(await screen.findByText(warning)).toBeOnTheScreen();
});

test('a setting that the server refuses is marked and blocks Generate', async () => {
  const fields = [{ name: 'dayEndTime', code: 'before_start' } as const];
  const refusal = buildErrorResponse(422, 'validation_failed', { fields });
  await renderGenerator(createApi().on('POST', PREVIEW_PATH, refusal));

  expect(await screen.findByRole('alert')).toHaveTextContent('This must come after the start');
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('teams that await approval are pointed out', async () => {
  const enrolments = [buildEnrolment({ status: 'pending' })];
  await renderGenerator(
    createApi().on('GET', '/tournaments/{tournamentId}/enrolments', enrolments),
  );

  expect(await screen.findByText(/^1 team is still waiting for approval/)).toBeOnTheScreen();
});

test('the default format shrinks to fit the teams that enrolled', () => {
  const settings = { capacity: 16, poolCount: 4, advancePerPool: 4 };

  const defaults = createDefaultSettings(buildTournament({ confirmedCount: 7, settings }), 0);

  expect(defaults).toMatchObject({ poolCount: 2, advancePerPool: 3 });
});

test('a schedule made on the day starts at the next quarter of an hour', () => {
  const now = new Date(2030, 5, 15, 14, 20).getTime();

  expect(createDefaultSettings(TOURNAMENT, now).dayStartTime).toBe('14:30');
});
