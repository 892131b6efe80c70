import { useQuery } from '@tanstack/react-query';

import { unwrap, useApi } from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshots } from './snapshots';

/** Pools, standings and matches. Read scores with `useMatchSnapshot` or `useLiveMatches`. */
export function useScheduleQuery(tournamentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.schedule(tournamentId),
    queryFn: async ({ client }) => {
      const schedule = await unwrap(
        api.GET('/tournaments/{tournamentId}/schedule', { params: { path: { tournamentId } } }),
      );
      applyMatchSnapshots(
        client,
        schedule.matches.map((match) => match.snapshot),
      );
      return schedule;
    },
  });
}
