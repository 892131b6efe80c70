import type { Match } from '@/api';

import { splitIntoRows } from '../content-layout';

export type MatchFilter = {
  /** Empty for all teams. */
  teamIds: readonly string[];
  hidesFinished: boolean;
};

export const NO_FILTER: MatchFilter = { teamIds: [], hidesFinished: false };

export type MatchRow =
  | { type: 'time'; key: string; scheduledAt: string }
  | { type: 'matches'; key: string; matches: Match[] };

function passesFilter({ homeTeam, awayTeam, snapshot }: Match, filter: MatchFilter): boolean {
  if (filter.hidesFinished && snapshot.status === 'final') return false;
  if (filter.teamIds.length === 0) return true;
  return filter.teamIds.some((teamId) => teamId === homeTeam?.id || teamId === awayTeam?.id);
}

/** Groups `matches`, which are in time order, into a heading per start time and rows of cards. */
export function buildMatchRows(
  matches: readonly Match[],
  filter: MatchFilter,
  columnCount: number,
): MatchRow[] {
  const matchesByTime = new Map<string, Match[]>();
  for (const match of matches.filter((candidate) => passesFilter(candidate, filter))) {
    matchesByTime.set(match.scheduledAt, [...(matchesByTime.get(match.scheduledAt) ?? []), match]);
  }

  return [...matchesByTime].flatMap(([scheduledAt, slotMatches]): MatchRow[] => [
    { type: 'time', key: scheduledAt, scheduledAt },
    ...splitIntoRows(slotMatches, columnCount).map((rowMatches, rowIndex) => ({
      type: 'matches' as const,
      key: `${scheduledAt}/${rowIndex}`,
      matches: rowMatches,
    })),
  ]);
}
