import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode, unwrap, useApi, type ApiClient } from '@/api';

import { queryKeys } from './keys';
import { storeTeam } from './teams';
import { storeTournament } from './tournaments';

export type InviteKind = 'tournament' | 'team';

/** The tournament or team that an invite leads to. */
export interface InviteTarget {
  kind: InviteKind;
  id: string;
}

const toCodeParams = (code: string) => ({ params: { path: { code } } });

function getInviteKey({ kind, id }: InviteTarget) {
  return kind === 'team' ? queryKeys.teamInvite(id) : queryKeys.tournamentInvite(id);
}

function requestInvite(api: ApiClient, method: 'GET' | 'POST', { kind, id }: InviteTarget) {
  const teamInit = { params: { path: { teamId: id } } };
  const tournamentInit = { params: { path: { tournamentId: id } } };
  if (kind === 'team') {
    const path = '/teams/{teamId}/invite';
    return unwrap(method === 'GET' ? api.GET(path, teamInit) : api.POST(path, teamInit));
  }
  const path = '/tournaments/{tournamentId}/invite';
  return unwrap(method === 'GET' ? api.GET(path, tournamentInit) : api.POST(path, tournamentInit));
}

export function useInviteQuery(target: InviteTarget) {
  const api = useApi();
  return useQuery({
    queryKey: getInviteKey(target),
    queryFn: () => requestInvite(api, 'GET', target),
  });
}

export function useRegenerateInviteMutation(target: InviteTarget) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getInviteKey(target);
  return useMutation({
    mutationFn: () => requestInvite(api, 'POST', target),
    onSuccess: (invite) => queryClient.setQueryData(queryKey, invite),
    // The code may have changed even though the response was lost.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

/** A query, although it grants access: the request is idempotent and must repeat on reconnect. */
export function useOpenedInviteQuery(code: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.openedInvite(code),
    queryFn: async ({ client }) => {
      const tournament = await unwrap(api.POST('/invites/{code}', toCodeParams(code)));
      storeTournament(client, tournament);
      return tournament;
    },
    // A cached answer would hide that the code has since been replaced.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useTeamInvitePreviewQuery(code: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.teamInvitePreview(code),
    queryFn: () => unwrap(api.GET('/team-invites/{code}', toCodeParams(code))),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useAcceptTeamInviteMutation(code: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrap(api.POST('/team-invites/{code}', toCodeParams(code))),
    onSuccess: (team) => storeTeam(queryClient, team),
  });
}

/** Finds out which kind of invite a bare code is. Rejects with `invite_not_found` if neither. */
export function useResolveInviteKindMutation() {
  const api = useApi();
  return useMutation({
    async mutationFn(code: string): Promise<InviteKind> {
      try {
        await api.POST('/invites/{code}', toCodeParams(code));
        return 'tournament';
      } catch (error) {
        if (!hasErrorCode(error, 'invite_not_found')) throw error;
        await api.GET('/team-invites/{code}', toCodeParams(code));
        return 'team';
      }
    },
  });
}
