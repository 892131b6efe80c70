import type { Enrolment, Schedule, Tournament } from '@/api';

import { buildTournament } from './builders';
import { createFakeApi } from './fake-api';

export interface TournamentData {
  tournament?: Tournament;
  enrolments?: Enrolment[];
  schedule?: Schedule;
}

/** A fake API that serves one tournament with its enrolments and schedule. */
export function createTournamentApi({
  tournament = buildTournament(),
  enrolments = [],
  schedule = { pools: [], matches: [] },
}: TournamentData = {}) {
  return createFakeApi()
    .on('GET', '/tournaments/{tournamentId}', tournament)
    .on('GET', '/tournaments/{tournamentId}/enrolments', enrolments)
    .on('GET', '/tournaments/{tournamentId}/schedule', schedule);
}
