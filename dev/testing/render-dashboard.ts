import type { Match, ScorerCandidate } from '@/api';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';

import { buildEndedMatch, buildMatch, buildTournament } from './builders';
import { createFakeApi } from './fake-api';
import { pressControl } from './interactions';
import { renderScreen } from './render-screen';
import { buildSchedule } from './schedule-builders';

export const SCHEDULE_PATH = '/tournaments/{tournamentId}/schedule';
export const DECISION_PATH = '/matches/{matchId}/decision';
export const ORGANIZER: ScorerCandidate = {
  id: 'user-1',
  displayName: 'Giulia Rossi',
  isOrganizer: true,
};
export const SCORER: ScorerCandidate = {
  id: 'user-2',
  displayName: 'Sara Bellini',
  isOrganizer: false,
};

export const buildLiveMatch = (overrides: Parameters<typeof buildMatch>[0] = {}) =>
  buildMatch({
    scorer: SCORER,
    snapshot: { status: 'live', eventCount: 7, setScores: [{ home: 4, away: 3 }] },
    ...overrides,
  });

export function renderDashboard(
  matches: Match[],
  overrides: Parameters<typeof buildTournament>[0] = {},
  scorers = [ORGANIZER, SCORER],
) {
  const tournament = buildTournament({ isOrganizer: true, status: 'running', ...overrides });
  const dispute = { matchId: 'match-1', reason: 'Set 2 ended 21–19.' };
  const api = createFakeApi()
    .on('GET', '/tournaments/{tournamentId}', tournament)
    .on('GET', SCHEDULE_PATH, buildSchedule({ matches }))
    .on('GET', '/tournaments/{tournamentId}/scorers', scorers)
    .on('GET', '/tournaments/{tournamentId}/disputes', [dispute])
    .on('POST', DECISION_PATH, buildEndedMatch({ status: 'final', matchVersion: 9 }));
  return renderScreen(DashboardScreen, { api, params: { tournamentId: tournament.id } });
}

export async function chooseMatchAction(action: string) {
  await pressControl(/^Reef Sharks v Net Gains, (Scheduled|Live, 4–3)$/);
  await pressControl(action);
}
