import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  isConflict,
  unwrap,
  useApi,
  type Match,
  type MatchSlot,
  type ScheduleSettings,
  type ScheduleShift,
  type ScorerInput,
} from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshot } from './snapshots';

const toTournamentParams = (tournamentId: string) => ({ params: { path: { tournamentId } } });
const toMatchParams = (match: Match) => ({ params: { path: { matchId: match.id } } });

export function useDisputesQuery(tournamentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.disputes(tournamentId),
    queryFn: () =>
      unwrap(api.GET('/tournaments/{tournamentId}/disputes', toTournamentParams(tournamentId))),
  });
}

export function useScorerCandidatesQuery(tournamentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.scorerCandidates(tournamentId),
    queryFn: () =>
      unwrap(api.GET('/tournaments/{tournamentId}/scorers', toTournamentParams(tournamentId))),
  });
}

/** Idle while `settings` is null. While `isPlaceholderData`, `data` is for earlier settings. */
export function useSchedulePreviewQuery(tournamentId: string, settings: ScheduleSettings | null) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.schedulePreview(tournamentId), settings],
    queryFn: settings
      ? () =>
          unwrap(
            api.POST('/tournaments/{tournamentId}/schedule/preview', {
              ...toTournamentParams(tournamentId),
              body: settings,
            }),
          )
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Stays pending until the tournament's queries are current, so the change shows with its toast. */
function useTournamentMutation<Result, Variables = void>(
  tournamentId: string,
  sendRequest: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();

  function invalidateTournament() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.myGames });
    void queryClient.invalidateQueries({ queryKey: queryKeys.matches });
    return queryClient.invalidateQueries({ queryKey: queryKeys.tournament(tournamentId) });
  }

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: invalidateTournament,
    onError(error) {
      if (isConflict(error)) void invalidateTournament();
    },
  });
}

function useMatchMutation<Variables = void>(
  match: Match,
  sendRequest: (variables: Variables) => Promise<{ data?: Match }>,
) {
  const queryClient = useQueryClient();
  return useTournamentMutation(match.tournamentId, async (variables: Variables) => {
    const changedMatch = await unwrap(sendRequest(variables));
    applyMatchSnapshot(queryClient, changedMatch.snapshot);
    return changedMatch;
  });
}

export function useGenerateScheduleMutation(tournamentId: string) {
  const api = useApi();
  return useTournamentMutation(tournamentId, (body: ScheduleSettings) =>
    api.POST('/tournaments/{tournamentId}/schedule', { ...toTournamentParams(tournamentId), body }),
  );
}

export function useDiscardScheduleMutation(tournamentId: string) {
  const api = useApi();
  return useTournamentMutation(tournamentId, () =>
    api.DELETE('/tournaments/{tournamentId}/schedule', toTournamentParams(tournamentId)),
  );
}

export function useShiftScheduleMutation(tournamentId: string) {
  const api = useApi();
  return useTournamentMutation(tournamentId, (body: ScheduleShift) =>
    api.POST('/tournaments/{tournamentId}/schedule/shift', {
      ...toTournamentParams(tournamentId),
      body,
    }),
  );
}

export function useWithdrawRunningTeamMutation(tournamentId: string) {
  const api = useApi();
  return useTournamentMutation(tournamentId, (teamId: string) =>
    api.POST('/tournaments/{tournamentId}/teams/{teamId}/withdraw', {
      params: { path: { tournamentId, teamId } },
    }),
  );
}

export function useAssignCourtScorerMutation(tournamentId: string, courtId: string) {
  const api = useApi();
  return useTournamentMutation(tournamentId, (scorerId: string) =>
    unwrap(
      api.PUT('/tournaments/{tournamentId}/courts/{courtId}/scorer', {
        params: { path: { tournamentId, courtId } },
        body: { scorerId },
      }),
    ),
  );
}

export function useAssignScorerMutation(match: Match) {
  const api = useApi();
  return useMatchMutation(match, (body: ScorerInput) =>
    api.PUT('/matches/{matchId}/scorer', { ...toMatchParams(match), body }),
  );
}

export function useRescheduleMatchMutation(match: Match) {
  const api = useApi();
  return useMatchMutation(match, (body: MatchSlot) =>
    api.PUT('/matches/{matchId}/slot', { ...toMatchParams(match), body }),
  );
}

export function useMatchControlMutation(match: Match, action: 'start' | 'hand-over' | 'reset') {
  const api = useApi();
  return useMatchMutation(match, () =>
    api.POST(`/matches/{matchId}/${action}`, toMatchParams(match)),
  );
}
