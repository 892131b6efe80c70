import type { OpenSocket } from '@/device';

import { ReconnectingSocket } from './reconnecting-socket';
import type { ServerMessage } from './types';

export type Room = `match:${string}` | `tournament:${string}`;

export type SocketEvent = ServerMessage | { type: 'opened' } | { type: 'dropped' };

export type SocketClient = ReturnType<typeof createSocketClient>;

/** The app's one socket. It opens for the first room, and rejoins its rooms on every connect. */
export function createSocketClient(baseUrl: string, openSocket: OpenSocket) {
  const url = `${baseUrl.replace(/^http/, 'ws')}/socket`;
  const subscriberCounts = new Map<Room, number>();
  const listeners = new Set<(event: SocketEvent) => void>();
  let socket: ReconnectingSocket | null = null;
  let token: string | null = null;
  let isInterrupted = false;

  function emitEvent(event: SocketEvent) {
    listeners.forEach((listener) => listener(event));
  }

  function handleOpen() {
    isInterrupted = false;
    emitEvent({ type: 'opened' });
    subscriberCounts.forEach((_count, room) => socket?.send({ type: 'join', room }));
  }

  function handleDrop() {
    isInterrupted = true;
    emitEvent({ type: 'dropped' });
  }

  function reconnect() {
    socket?.close();
    socket = null;
    if (token === null || subscriberCounts.size === 0) return;
    socket = new ReconnectingSocket({
      url,
      token,
      openSocket,
      onOpen: handleOpen,
      onMessage: emitEvent,
      onDrop: handleDrop,
    });
  }

  function leaveRoom(room: Room) {
    const count = (subscriberCounts.get(room) ?? 0) - 1;
    if (count > 0) {
      subscriberCounts.set(room, count);
      return;
    }
    subscriberCounts.delete(room);
    socket?.send({ type: 'leave', room });
  }

  /** Joins `room` and returns a function that leaves it. Screens can share a room. */
  function joinRoom(room: Room): () => void {
    const count = subscriberCounts.get(room) ?? 0;
    subscriberCounts.set(room, count + 1);
    if (socket === null) reconnect();
    else if (count === 0) socket.send({ type: 'join', room });
    return () => leaveRoom(room);
  }

  return {
    joinRoom,
    reconnect,
    getRooms: () => [...subscriberCounts.keys()],
    /** True from a dropped or failed connection until the next one opens. */
    isInterrupted: () => isInterrupted,
    setToken(newToken: string | null) {
      token = newToken;
      reconnect();
    },
    subscribe(listener: (event: SocketEvent) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
