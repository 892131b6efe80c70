import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import {
  unwrap,
  useApi,
  type AgeCategory,
  type Discipline,
  type Tournament,
  type TournamentInput,
} from '@/api';

import { queryKeys } from './keys';

export interface DiscoverSearch {
  lat: number;
  lng: number;
  radius: number;
  discipline?: Discipline[];
  ageCategory?: AgeCategory;
  hasWomenQuota?: boolean;
  hasOpenSpots?: boolean;
}

const toPathParams = (tournamentId: string) => ({ params: { path: { tournamentId } } });

function invalidateTournamentLists(queryClient: QueryClient) {
  void queryClient.invalidateQueries({ queryKey: queryKeys.discover });
  void queryClient.invalidateQueries({ queryKey: queryKeys.myGames });
}

/** Caches a tournament that a mutation returned, and refetches everything derived from it. */
export function storeTournament(queryClient: QueryClient, tournament: Tournament) {
  queryClient.setQueryData(queryKeys.tournamentDetail(tournament.id), tournament);
  void queryClient.invalidateQueries({ queryKey: queryKeys.tournament(tournament.id) });
  invalidateTournamentLists(queryClient);
}

export function useDiscoverQuery(search: DiscoverSearch) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.discover, search],
    queryFn: ({ pageParam }) => {
      const query = { ...search, cursor: pageParam || undefined };
      return unwrap(api.GET('/tournaments', { params: { query } }));
    },
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.tournaments),
  });
}

export type DiscoverQuery = ReturnType<typeof useDiscoverQuery>;

export function useTournamentQuery(tournamentId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.tournamentDetail(tournamentId),
    queryFn: () => unwrap(api.GET('/tournaments/{tournamentId}', toPathParams(tournamentId))),
  });
}

function useStoredTournamentMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<{ data?: Tournament }>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => unwrap(sendRequest(variables)),
    onSuccess: (tournament) => storeTournament(queryClient, tournament),
  });
}

/** Returns a function that refetches every query of the tournament that is in use. */
export function useRefreshTournament(tournamentId: string) {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: queryKeys.tournament(tournamentId) });
}

/** Creates a draft. Retries that carry the same `requestId` make one tournament. */
export function usePublishTournamentMutation() {
  const api = useApi();
  return useStoredTournamentMutation(
    ({ requestId, input }: { requestId: string; input: TournamentInput }) =>
      api.POST('/tournaments', { params: { query: { requestId } }, body: input }),
  );
}

export function useUpdateTournamentMutation(tournamentId: string) {
  const api = useApi();
  return useStoredTournamentMutation((body: TournamentInput) =>
    api.PUT('/tournaments/{tournamentId}', { ...toPathParams(tournamentId), body }),
  );
}

export function useOpenEnrolmentMutation(tournamentId: string) {
  const api = useApi();
  return useStoredTournamentMutation(() =>
    api.POST('/tournaments/{tournamentId}/open-enrolment', toPathParams(tournamentId)),
  );
}

export function useCancelTournamentMutation(tournamentId: string) {
  const api = useApi();
  return useStoredTournamentMutation(() =>
    api.POST('/tournaments/{tournamentId}/cancel', toPathParams(tournamentId)),
  );
}

export function useDeleteTournamentMutation(tournamentId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.DELETE('/tournaments/{tournamentId}', toPathParams(tournamentId)),
    onSuccess() {
      queryClient.removeQueries({ queryKey: queryKeys.tournament(tournamentId) });
      invalidateTournamentLists(queryClient);
    },
  });
}
