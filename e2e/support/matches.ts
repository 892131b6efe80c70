import { randomUUID } from 'node:crypto';

import type { DecisionInput } from '@/api';
import { unwrap } from '@/api/client';
import { formatRallies, parseEvents } from '@dev/cases/event-notation';

import {
  createTournament,
  enrolNewCaptain,
  generateSchedule,
  inviteUser,
  type TournamentOptions,
} from './tournaments';
import { createUser, type TestUser } from './users';

const RALLY_DURATION_MS = 25_000;

export function assignScorer({ api }: TestUser, matchId: string, scorer: TestUser) {
  return unwrap(
    api.PUT('/matches/{matchId}/scorer', {
      params: { path: { matchId } },
      body: { scorerId: scorer.id },
    }),
  );
}

interface AssignedMatchOptions extends TournamentOptions {
  homeName?: string;
  awayName?: string;
}

/** Creates a running tournament of one match, Reef Sharks v Net Gains, with a neutral scorer. */
export async function createAssignedMatch({
  homeName = 'Reef Sharks',
  awayName = 'Net Gains',
  ...options
}: AssignedMatchOptions = {}) {
  const organizer = await createUser({ displayName: 'Olga Ferri' });
  const scorer = await createUser({ displayName: 'Sara Conti' });
  const tournament = await createTournament(organizer, {
    poolCount: 1,
    advancePerPool: 1,
    ...options,
  });
  const homeCaptain = await enrolNewCaptain(organizer, tournament, homeName);
  const awayCaptain = await enrolNewCaptain(organizer, tournament, awayName);
  await inviteUser(organizer, tournament.id, scorer);

  const [scheduled] = (await generateSchedule(organizer, tournament)).matches;
  if (scheduled?.homeTeam?.name !== homeName) {
    throw new Error(`Expected the first match to have ${homeName} at home`);
  }
  const match = await assignScorer(organizer, scheduled.id, scorer);
  return { organizer, scorer, homeCaptain, awayCaptain, tournament, match };
}

/** Returns the notation of finished sets: `formatSets([21, 18], [21, 15])` is a 2–0 match. */
export function formatSets(...setScores: [home: number, away: number][]): string {
  return setScores.map(([home, away]) => `${formatRallies(home, away)}E`).join('');
}

/** Builds the events of `notation` with unique ids and times that end now. */
export function buildEvents(notation: string) {
  return parseEvents(notation, () => randomUUID()).map((event) => ({
    ...event,
    deviceTime: new Date(
      Date.now() - (notation.length - event.seq) * RALLY_DURATION_MS,
    ).toISOString(),
  }));
}

/** Appends `notation` to the match's log through the API, from a device that no page uses. */
export async function scoreEvents(
  { api, id: deviceId }: TestUser,
  matchId: string,
  notation: string,
) {
  const params = { path: { matchId } };
  const log = await unwrap(api.GET('/matches/{matchId}/events', { params }));
  const heldCount = log.events.length;
  const events = buildEvents(notation).map(({ seq, targetSeq, ...event }) => ({
    ...event,
    seq: seq + heldCount,
    targetSeq: targetSeq && targetSeq + heldCount,
  }));
  const { scoringEpoch } = log.match.snapshot;
  return unwrap(
    api.POST('/matches/{matchId}/events', { params, body: { deviceId, scoringEpoch, events } }),
  );
}

export function decideResult({ api }: TestUser, matchId: string, body: DecisionInput) {
  return unwrap(api.POST('/matches/{matchId}/decision', { params: { path: { matchId } }, body }));
}
