import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { isConflict, unwrap, useApi, type Enrolment, type EnrolmentInput } from '@/api';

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

function upsertEnrolments(enrolments: Enrolment[], savedEnrolments: Enrolment[]): Enrolment[] {
  const entries = [...enrolments, ...savedEnrolments].map((entry) => [entry.id, entry] as const);
  return [...new Map(entries).values()];
}

/** Applies the result to the cached list at once, then refetches whatever else depends on it. */
function useEnrolmentMutation<Variables, Result>(
  tournamentId: string,
  sendRequest: (variables: Variables) => Promise<Result>,
  applyResult: (enrolments: Enrolment[], result: Result, variables: Variables) => Enrolment[],
) {
  const queryClient = useQueryClient();

  function invalidateDependents() {
    for (const queryKey of [
      queryKeys.tournament(tournamentId),
      queryKeys.myGames,
      queryKeys.discover,
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  return useMutation({
    mutationFn: sendRequest,
    onSuccess(result, variables) {
      queryClient.setQueryData<Enrolment[]>(
        queryKeys.enrolments(tournamentId),
        (enrolments) => enrolments && applyResult(enrolments, result, variables),
      );
      invalidateDependents();
    },
    onError(error) {
      if (isConflict(error)) invalidateDependents();
    },
  });
}

/** Changes the players of `enrolmentId`, or enrols the team when it is undefined. */
export function useSaveEnrolmentMutation(tournamentId: string, enrolmentId: string | undefined) {
  const api = useApi();
  return useEnrolmentMutation(
    tournamentId,
    (body: EnrolmentInput) =>
      unwrap(
        enrolmentId === undefined
          ? api.POST('/enrolments', { body })
          : api.PUT('/enrolments/{enrolmentId}/players', {
              params: { path: { enrolmentId } },
              body: { memberIds: body.memberIds },
            }),
      ),
    (enrolments, savedEnrolment) => upsertEnrolments(enrolments, [savedEnrolment]),
  );
}

export function useApproveEnrolmentMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(
    tournamentId,
    (enrolmentId: string) =>
      unwrap(api.POST('/enrolments/{enrolmentId}/approve', { params: { path: { enrolmentId } } })),
    (enrolments, approvedEnrolment) => upsertEnrolments(enrolments, [approvedEnrolment]),
  );
}

export function useWithdrawEnrolmentMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(
    tournamentId,
    (enrolmentId: string) =>
      api.POST('/enrolments/{enrolmentId}/withdraw', { params: { path: { enrolmentId } } }),
    (enrolments, _response, enrolmentId) => enrolments.filter(({ id }) => id !== enrolmentId),
  );
}

export function useAddOrganizerTeamsMutation(tournamentId: string) {
  const api = useApi();
  return useEnrolmentMutation(
    tournamentId,
    (names: string) =>
      unwrap(
        api.POST('/tournaments/{tournamentId}/organizer-teams', {
          params: { path: { tournamentId } },
          body: { names },
        }),
      ),
    upsertEnrolments,
  );
}
