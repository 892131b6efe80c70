import { createFakeSocket } from '@dev/testing/fake-socket';

import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from './reconnecting-socket';
import { createSocketClient } from './socket-client';

function createSignedInClient() {
  const server = createFakeSocket();
  const client = createSocketClient('http://api.test', server.openSocket);
  client.setToken('token-1');
  return { server, client };
}

function createJoinedClient() {
  const { server, client } = createSignedInClient();
  const leaveRoom = client.joinRoom('match:1');
  server.accept();
  return { server, client, leaveRoom };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('does not connect before a room is joined', () => {
  const { server } = createSignedInClient();

  expect(server.isConnected()).toBe(false);
});

test('joins its rooms again after a dropped connection', () => {
  const { server } = createJoinedClient();

  server.drop();
  jest.advanceTimersToNextTimer();
  server.accept();

  const join = { type: 'join', room: 'match:1' };
  expect(server.sentMessages).toEqual([join, join]);
});

test('leaves a room only when its last subscriber does', () => {
  const { server, client, leaveRoom } = createJoinedClient();
  const leaveAgain = client.joinRoom('match:1');

  leaveRoom();
  expect(server.sentMessages).toHaveLength(1);
  leaveAgain();

  expect(server.sentMessages.at(-1)).toEqual({ type: 'leave', room: 'match:1' });
});

test('waits longer after repeated failures', () => {
  const { server } = createJoinedClient();
  const delays = Array.from({ length: 4 }, () => {
    const droppedAt = Date.now();
    server.drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });

  expect(delays[0]).toBeLessThanOrEqual(500);
  expect(delays[3]).toBeGreaterThanOrEqual(2000);
});

test('reports an interruption when a ping is not answered', () => {
  const { client } = createJoinedClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(client.isInterrupted()).toBe(true);
});

test('stays connected when a ping is answered', () => {
  const { server, client } = createJoinedClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  server.deliver({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(client.isInterrupted()).toBe(false);
});

test('closes for good on sign-out', () => {
  const { server, client } = createJoinedClient();

  client.setToken(null);
  jest.runAllTimers();

  expect(server.isConnected()).toBe(false);
});
