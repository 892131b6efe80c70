import type { Match } from '@/api';
import { unwrap } from '@/api/client';

import { decideResult } from './matches';
import type { TestUser } from './users';

export function getSchedule({ api }: TestUser, tournamentId: string) {
  return unwrap(
    api.GET('/tournaments/{tournamentId}/schedule', { params: { path: { tournamentId } } }),
  );
}

/** Types a straight-sets result for each match in order. The away team wins every third one. */
export async function enterResults(organizer: TestUser, matches: Match[]) {
  for (const [index, { id, rules }] of matches.entries()) {
    const setScores = Array.from({ length: Math.ceil(rules.bestOf / 2) }, (_, setIndex) => {
      const losingPoints = rules.setPoints - 2 - ((3 * index + setIndex) % 7);
      return index % 3 === 2
        ? { home: losingPoints, away: rules.setPoints }
        : { home: rules.setPoints, away: losingPoints };
    });
    await decideResult(organizer, id, { action: 'enter', setScores });
  }
}

/** Types a result for every match that has its teams and no result: the pools, or one round. */
export async function enterOpenResults(organizer: TestUser, tournamentId: string) {
  const { matches } = await getSchedule(organizer, tournamentId);
  await enterResults(
    organizer,
    matches.filter(
      ({ homeTeam, awayTeam, snapshot }) => homeTeam && awayTeam && snapshot.status === 'scheduled',
    ),
  );
}
