import { queryOptions, skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Match, MatchSnapshot } from '@/api';

import { queryKeys } from './keys';

interface SnapshotEntry {
  snapshot: MatchSnapshot;
  /** The lowest `matchVersion` that may replace `snapshot`. */
  minVersion: number;
}

type SnapshotEntries = Record<string, SnapshotEntry | undefined>;

/** One cache entry for all matches, since a query per match would mean thousands of queries. */
export const snapshotsQuery = queryOptions<SnapshotEntries>({
  queryKey: queryKeys.matchSnapshots,
  queryFn: skipToken,
  gcTime: Infinity,
  structuralSharing: false,
  meta: { isPersisted: false },
});

/** Stores snapshots from HTTP or the socket, keeping each match's highest `matchVersion`. */
export function applyMatchSnapshots(queryClient: QueryClient, snapshots: MatchSnapshot[]) {
  queryClient.setQueryData(snapshotsQuery.queryKey, (entries) => {
    const updated = { ...entries };
    for (const snapshot of snapshots) {
      if (snapshot.matchVersion >= (updated[snapshot.matchId]?.minVersion ?? 0)) {
        updated[snapshot.matchId] = { snapshot, minVersion: snapshot.matchVersion + 1 };
      }
    }
    return updated;
  });
}

export function applyMatchSnapshot(queryClient: QueryClient, snapshot: MatchSnapshot) {
  applyMatchSnapshots(queryClient, [snapshot]);
}

/** Lets each match's next snapshot in whatever its version: a restored backup lowers versions. */
export function forgetMatchVersions(queryClient: QueryClient) {
  queryClient.setQueryData(snapshotsQuery.queryKey, (entries = {}) =>
    Object.fromEntries(
      Object.entries(entries).map(([id, entry]) => [id, entry && { ...entry, minVersion: 0 }]),
    ),
  );
}

function selectNewest(match: Match, stored: MatchSnapshot | undefined): MatchSnapshot {
  return stored && stored.matchVersion >= match.snapshot.matchVersion ? stored : match.snapshot;
}

/** Returns the newest snapshot of `match`, and re-renders only when that one match changes. */
export function useMatchSnapshot(match: Match): MatchSnapshot {
  const { data } = useQuery({
    ...snapshotsQuery,
    select: (entries) => entries[match.id]?.snapshot,
  });
  return selectNewest(match, data);
}

/** Returns `matches` with their newest snapshots. A match that has not changed keeps its identity. */
export function useLiveMatches(matches: Match[]): Match[] {
  const { data: entries } = useQuery(snapshotsQuery);
  return useMemo(
    () =>
      matches.map((match) => {
        const snapshot = selectNewest(match, entries?.[match.id]?.snapshot);
        return snapshot.matchVersion === match.snapshot.matchVersion
          ? match
          : { ...match, snapshot };
      }),
    [matches, entries],
  );
}
