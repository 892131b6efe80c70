import {
  focusManager,
  onlineManager,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import type { SocketClient, SocketEvent } from '@/api';

import { queryKeys } from './keys';
import { applyMatchSnapshot, forgetMatchVersions } from './snapshots';

/** A request in flight may predate the change, so it finishes first and is then repeated. */
async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey) {
  const options = { cancelRefetch: false };
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, options);
  await queryClient.invalidateQueries({ queryKey }, options);
}

export function refetchRoom(queryClient: QueryClient, room: string) {
  const [kind, id = ''] = room.split(':');
  const keys =
    kind === 'match' ? [queryKeys.match(id)] : [queryKeys.tournament(id), queryKeys.myGames];
  keys.forEach((queryKey) => void refetchQueries(queryClient, queryKey));
}

function handleSocketEvent(queryClient: QueryClient, socket: SocketClient, event: SocketEvent) {
  const refetch = (...keys: QueryKey[]) =>
    keys.forEach((queryKey) => void refetchQueries(queryClient, queryKey));

  switch (event.type) {
    case 'opened':
      forgetMatchVersions(queryClient);
      break;
    case 'joined':
    case 'refused':
      if (event.room) refetchRoom(queryClient, event.room);
      break;
    case 'refetch':
      forgetMatchVersions(queryClient);
      socket.getRooms().forEach((room) => refetchRoom(queryClient, room));
      break;
    case 'point':
      applyMatchSnapshot(queryClient, event.snapshot);
      break;
    case 'match_status': {
      const { matchId, tournamentId } = event.snapshot;
      applyMatchSnapshot(queryClient, event.snapshot);
      refetch(queryKeys.match(matchId), queryKeys.disputes(tournamentId), queryKeys.myGames);
      break;
    }
    case 'tournament_changed':
      refetch(queryKeys.tournament(event.tournamentId), queryKeys.matches, queryKeys.myGames);
      break;
  }
}

/** Applies the socket's messages to the cache, and returns a function that stops doing so. */
export function connectLiveUpdates(queryClient: QueryClient, socket: SocketClient): () => void {
  const unsubscribers = [
    socket.subscribe((event) => handleSocketEvent(queryClient, socket, event)),
    // A socket that was suspended or changed network can look open and deliver nothing.
    focusManager.subscribe((isFocused) => isFocused && socket.reconnect()),
    onlineManager.subscribe((isOnline) => isOnline && socket.reconnect()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
