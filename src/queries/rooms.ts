import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useSocket, type Room, type SocketEvent } from '@/api';

import { useIsOnline } from './client';
import { refetchRoom } from './live-updates';

export const SILENCE_TIMEOUT_MS = 60_000;

interface RoomOptions {
  /** True when no score on screen can still change, which ends the refetch after silence. */
  isSettled?: boolean;
}

function isMessageForRoom(event: SocketEvent, room: Room): boolean {
  if (!('snapshot' in event)) return false;
  const { matchId, tournamentId } = event.snapshot;
  return room === `match:${matchId}` || room === `tournament:${tournamentId}`;
}

function useRefetchAfterSilence(room: Room, isEnabled: boolean) {
  const socket = useSocket();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled) return;
    const refetch = () => focusManager.isFocused() && refetchRoom(queryClient, room);
    let timer = setInterval(refetch, SILENCE_TIMEOUT_MS);
    const unsubscribe = socket.subscribe((event) => {
      if (!isMessageForRoom(event, room)) return;
      clearInterval(timer);
      timer = setInterval(refetch, SILENCE_TIMEOUT_MS);
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [socket, queryClient, room, isEnabled]);
}

function useRoom(room: Room, { isSettled = false }: RoomOptions) {
  const socket = useSocket();
  useEffect(() => socket.joinRoom(room), [socket, room]);
  useRefetchAfterSilence(room, !isSettled);

  const isOnline = useIsOnline();
  const isInterrupted = useSyncExternalStore(socket.subscribe, socket.isInterrupted);
  return { isStale: isInterrupted || !isOnline };
}

/** Keeps a match's queries and snapshot current. `isStale` is true while updates cannot arrive. */
export function useMatchRoom(matchId: string, options: RoomOptions = {}) {
  return useRoom(`match:${matchId}`, options);
}

/** Keeps a tournament's queries and its matches' snapshots current. */
export function useTournamentRoom(tournamentId: string, options: RoomOptions = {}) {
  return useRoom(`tournament:${tournamentId}`, options);
}
