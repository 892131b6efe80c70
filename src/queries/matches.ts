import { useQuery } from '@tanstack/react-query';

import { unwrap, useApi } from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshot } from './snapshots';

/** Read the score with `useMatchSnapshot(data.match)`, which also follows the socket. */
export function useMatchQuery(matchId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.matchDetail(matchId),
    queryFn: async ({ client }) => {
      const detail = await unwrap(api.GET('/matches/{matchId}', { params: { path: { matchId } } }));
      applyMatchSnapshot(client, detail.match.snapshot);
      return detail;
    },
  });
}

export function useMatchLogQuery(matchId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.matchLog(matchId),
    queryFn: async ({ client }) => {
      const log = await unwrap(
        api.GET('/matches/{matchId}/events', { params: { path: { matchId } } }),
      );
      applyMatchSnapshot(client, log.match.snapshot);
      return log;
    },
  });
}
