import { useQuery } from '@tanstack/react-query';

import { unwrap, useApi, type MyGames } from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshots } from './snapshots';

export function listMatches(myGames: MyGames) {
  const { matchesToScore, resultsToConfirm, disputesToResolve, upcomingMatches } = myGames;
  return [...matchesToScore, ...resultsToConfirm, ...disputesToResolve, ...upcomingMatches];
}

export function listTournamentsToApprove({ tournaments }: MyGames) {
  return tournaments.filter(({ pendingTeamCount }) => pendingTeamCount !== undefined);
}

/** Counts the results, disputes and team lists that wait for the user's answer. */
export function countTasks(myGames: MyGames): number {
  const { resultsToConfirm, disputesToResolve } = myGames;
  return (
    resultsToConfirm.length + disputesToResolve.length + listTournamentsToApprove(myGames).length
  );
}

export function useMyGamesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.myGames,
    queryFn: async ({ client }) => {
      const myGames = await unwrap(api.GET('/me/games'));
      applyMatchSnapshots(
        client,
        listMatches(myGames).map((match) => match.snapshot),
      );
      return myGames;
    },
  });
}
