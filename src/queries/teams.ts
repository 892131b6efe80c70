import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { unwrap, useApi, type GuestInput, type MemberRole, type Team, type TeamInput } from '@/api';

import { queryKeys } from './keys';

/** A team's name, logo and roster also show in its enrolments and matches. */
function invalidateTeamDependents(queryClient: QueryClient) {
  for (const queryKey of [queryKeys.tournaments, queryKeys.myGames]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Stores a team that the server has just returned, so that every screen shows it at once. */
export function storeTeam(queryClient: QueryClient, team: Team) {
  queryClient.setQueryData(queryKeys.team(team.id), team);
  queryClient.setQueryData<Team[]>(queryKeys.teamList, (teams) =>
    teams?.some(({ id }) => id === team.id)
      ? teams.map((listedTeam) => (listedTeam.id === team.id ? team : listedTeam))
      : teams && [team, ...teams],
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.teamList });
  invalidateTeamDependents(queryClient);
}

function forgetTeam(queryClient: QueryClient, teamId: string) {
  queryClient.setQueryData<Team[]>(queryKeys.teamList, (teams) =>
    teams?.filter(({ id }) => id !== teamId),
  );
  invalidateTeamDependents(queryClient);
}

export function useTeamListQuery() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.teamList, queryFn: () => unwrap(api.GET('/teams')) });
}

export function useTeamQuery(teamId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.team(teamId),
    queryFn: () => unwrap(api.GET('/teams/{teamId}', { params: { path: { teamId } } })),
    // The list holds whole teams, so a team opens at once, also offline.
    initialData: () =>
      queryClient.getQueryData<Team[]>(queryKeys.teamList)?.find(({ id }) => id === teamId),
    initialDataUpdatedAt: () => queryClient.getQueryState(queryKeys.teamList)?.dataUpdatedAt,
  });
}

function useStoredTeamMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data?: Team }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => unwrap(sendRequest(variables)),
    onSuccess: (team) => storeTeam(queryClient, team),
  });
}

export function useCreateTeamMutation() {
  const api = useApi();
  return useStoredTeamMutation((body: TeamInput) => api.POST('/teams', { body }));
}

export function useUpdateTeamMutation(teamId: string) {
  const api = useApi();
  return useStoredTeamMutation((body: TeamInput) =>
    api.PUT('/teams/{teamId}', { params: { path: { teamId } }, body }),
  );
}

export function useUploadLogoMutation(teamId: string) {
  const api = useApi();
  return useStoredTeamMutation((image: Blob) => {
    const form = new FormData();
    form.append('logo', image);
    return api.PUT('/teams/{teamId}/logo', {
      params: { path: { teamId } },
      // The generated type calls a binary field a string; the serialiser supplies the real body.
      body: { logo: '' },
      bodySerializer: () => form,
    });
  });
}

export function useDeleteLogoMutation(teamId: string) {
  const api = useApi();
  return useStoredTeamMutation(() =>
    api.DELETE('/teams/{teamId}/logo', { params: { path: { teamId } } }),
  );
}

/** Updates the guest `memberId`, or adds a guest when it is undefined. */
export function useSaveGuestMutation(teamId: string, memberId: string | undefined) {
  const api = useApi();
  return useStoredTeamMutation((body: GuestInput) =>
    memberId === undefined
      ? api.POST('/teams/{teamId}/guests', { params: { path: { teamId } }, body })
      : api.PUT('/teams/{teamId}/guests/{memberId}', {
          params: { path: { teamId, memberId } },
          body,
        }),
  );
}

export function useUpdateRoleMutation(teamId: string, memberId: string) {
  const api = useApi();
  return useStoredTeamMutation((role: MemberRole) =>
    api.PUT('/teams/{teamId}/members/{memberId}/role', {
      params: { path: { teamId, memberId } },
      body: { role },
    }),
  );
}

export function useTransferCaptaincyMutation(teamId: string, memberId: string) {
  const api = useApi();
  return useStoredTeamMutation(() =>
    api.PUT('/teams/{teamId}/captain', { params: { path: { teamId } }, body: { memberId } }),
  );
}

function useDeleteMemberRequest(teamId: string, memberId: string) {
  const api = useApi();
  return () =>
    api.DELETE('/teams/{teamId}/members/{memberId}', { params: { path: { teamId, memberId } } });
}

export function useRemoveMemberMutation(teamId: string, memberId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useDeleteMemberRequest(teamId, memberId),
    onSuccess() {
      invalidateTeamDependents(queryClient);
      return queryClient.invalidateQueries({ queryKey: queryKeys.teams });
    },
  });
}

export function useLeaveTeamMutation(teamId: string, memberId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useDeleteMemberRequest(teamId, memberId),
    onSuccess: () => forgetTeam(queryClient, teamId),
  });
}

export function useDeleteTeamMutation(teamId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/teams/{teamId}', { params: { path: { teamId } } }),
    onSuccess: () => forgetTeam(queryClient, teamId),
  });
}
