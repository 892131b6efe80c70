import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isConflict, unwrap, useApi, type DecisionInput, type Match } from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshot } from './snapshots';

export function useMatchHistoryQuery(matchId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.matchHistory(matchId),
    queryFn: () => unwrap(api.GET('/matches/{matchId}/history', { params: { path: { matchId } } })),
  });
}

/** Confirms, disputes, finalises, resolves, enters or corrects the result of a match. */
export function useDecideResultMutation({ id, tournamentId }: Pick<Match, 'id' | 'tournamentId'>) {
  const api = useApi();
  const queryClient = useQueryClient();

  function invalidateResult() {
    for (const queryKey of [
      queryKeys.match(id),
      queryKeys.tournament(tournamentId),
      queryKeys.myGames,
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return useMutation({
    mutationFn: (body: DecisionInput) =>
      unwrap(api.POST('/matches/{matchId}/decision', { params: { path: { matchId: id } }, body })),
    onSuccess(match) {
      applyMatchSnapshot(queryClient, match.snapshot);
      invalidateResult();
    },
    onError(error) {
      if (isConflict(error)) invalidateResult();
    },
  });
}

/** Finalises each of `matches` at its `matchVersion`, in order, and stops at the first refusal. */
export function useFinaliseResultsMutation(tournamentId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(matches: Match[]) {
      for (const { id, snapshot } of matches) {
        const match = await unwrap(
          api.POST('/matches/{matchId}/decision', {
            params: { path: { matchId: id } },
            body: { action: 'finalise', expectedMatchVersion: snapshot.matchVersion },
          }),
        );
        applyMatchSnapshot(queryClient, match.snapshot);
      }
    },
    onSettled() {
      for (const queryKey of [queryKeys.tournament(tournamentId), queryKeys.myGames]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
