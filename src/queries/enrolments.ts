import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError, unwrap, useApi, type EnrolmentInput } from '@/api';

import { queryKeys } from './keys';

export function useEnrolmentsQuery(tournamentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.enrolments(tournamentId),
    queryFn: () =>
      unwrap(
        api.GET('/tournaments/{tournamentId}/enrolments', { params: { path: { tournamentId } } }),
      ),
  });
}

/** The server's dry run. While `isPlaceholderData` is true, `data` is the previous selection's. */
export function useEligibilityQuery(body: EnrolmentInput) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.eligibility(body.tournamentId), body.teamId, body.memberIds],
    queryFn: () => unwrap(api.POST('/enrolments/check', { body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** Stays pending until the tournament's queries are current, so a screen never shows the old list. */
function useEnrolmentMutation<Variables, Result>(
  tournamentId: string,
  sendRequest: (variables: Variables) => Promise<Result>,
) {
  const queryClient = useQueryClient();

  function invalidateEnrolments() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.myGames });
    void queryClient.invalidateQueries({ queryKey: queryKeys.discover, refetchType: 'none' });
    return queryClient.invalidateQueries({ queryKey: queryKeys.tournament(tournamentId) });
  }

  return useMutation({
    mutationFn: sendRequest,
    onSuccess: invalidateEnrolments,
    onError(error) {
      // A conflict means that the screen shows outdated enrolments.
      if (error instanceof ApiError && error.status === 409) void invalidateEnrolments();
    },
  });
}

/** Changes the players of `enrolmentId`, or enrols the team when it is undefined. */
export function useSaveEnrolmentMutation(tournamentId: string, enrolmentId: string | undefined) {
  const api = useApi();
  return useEnrolmentMutation(tournamentId, (body: EnrolmentInput) =>
    unwrap(
      enrolmentId === undefined
        ? api.POST('/enrolments', { body })
        : api.PUT('/enrolments/{enrolmentId}/players', {
            params: { path: { enrolmentId } },
            body: { memberIds: body.memberIds },
          }),
    ),
  );
}

export function useApproveEnrolmentMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(tournamentId, (enrolmentId: string) =>
    api.POST('/enrolments/{enrolmentId}/approve', { params: { path: { enrolmentId } } }),
  );
}

export function useWithdrawEnrolmentMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(tournamentId, (enrolmentId: string) =>
    api.POST('/enrolments/{enrolmentId}/withdraw', { params: { path: { enrolmentId } } }),
  );
}

export function useAddOrganizerTeamsMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(tournamentId, (names: string) =>
    unwrap(
      api.POST('/tournaments/{tournamentId}/organizer-teams', {
        params: { path: { tournamentId } },
        body: { names },
      }),
    ),
  );
}
