import { queryOptions, skipToken, useQuery, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Match, MatchSnapshot, MatchStatus } from '@/api';

import { queryKeys } from './keys';

interface SnapshotEntry {
  snapshot: MatchSnapshot;
  /** The lowest `matchVersion` that may replace `snapshot`. */
  minVersion: number;
  receivedAt: number;
}

type SnapshotEntries = Record<string, SnapshotEntry | undefined>;

const MAX_PERSISTED_SNAPSHOT_COUNT = 100;

/** One cache entry for all matches, since a query per match would mean thousands of queries. */
export const snapshotsQuery = queryOptions<SnapshotEntries>({
  queryKey: queryKeys.matchSnapshots,
  queryFn: skipToken,
  gcTime: Infinity,
  meta: { isPersisted: false },
});

/** Stores snapshots from HTTP or the socket, keeping each match's highest `matchVersion`. */
export function applyMatchSnapshots(queryClient: QueryClient, snapshots: MatchSnapshot[]) {
  const receivedAt = Date.now();
  queryClient.setQueryData(snapshotsQuery.queryKey, (entries) => {
    const updated = { ...entries };
    for (const snapshot of snapshots) {
      if (snapshot.matchVersion >= (updated[snapshot.matchId]?.minVersion ?? 0)) {
        updated[snapshot.matchId] = { snapshot, minVersion: snapshot.matchVersion + 1, receivedAt };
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

/** Returns the entries to store for the next start, when any response may replace them. */
export function selectRecentSnapshots(entries: SnapshotEntries): SnapshotEntries {
  const recentEntries = Object.values(entries)
    .filter((entry) => entry !== undefined)
    .sort((first, second) => second.receivedAt - first.receivedAt)
    .slice(0, MAX_PERSISTED_SNAPSHOT_COUNT);
  return Object.fromEntries(
    recentEntries.map((entry) => [entry.snapshot.matchId, { ...entry, minVersion: 0 }]),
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
  // Structural sharing keeps this array's identity when only other matches have changed.
  const { data: snapshots } = useQuery({
    ...snapshotsQuery,
    select: (entries) => matches.map((match) => entries[match.id]?.snapshot),
  });
  return useMemo(
    () =>
      matches.map((match, index) => {
        const snapshot = selectNewest(match, snapshots?.[index]);
        return snapshot.matchVersion === match.snapshot.matchVersion
          ? match
          : { ...match, snapshot };
      }),
    [matches, snapshots],
  );
}

/** Groups `matches` by their newest status, and re-renders when a status changes, not on a point. */
export function useMatchesByStatus(matches: Match[]): Record<MatchStatus, Match[]> {
  const { data: statuses } = useQuery({
    ...snapshotsQuery,
    select: (entries) =>
      matches.map((match) => selectNewest(match, entries[match.id]?.snapshot).status),
  });
  return useMemo(() => {
    const filterByStatus = (status: MatchStatus) =>
      matches.filter((match, index) => (statuses?.[index] ?? match.snapshot.status) === status);
    return {
      scheduled: filterByStatus('scheduled'),
      live: filterByStatus('live'),
      awaiting_confirmation: filterByStatus('awaiting_confirmation'),
      disputed: filterByStatus('disputed'),
      final: filterByStatus('final'),
    };
  }, [matches, statuses]);
}
