import { formatRallies } from '@dev/cases/event-notation';
import { createErrorResponse } from '@dev/testing/scoring/fake-scoring-server';
import { advanceUntilIdle, SCORER_ID, startMatch } from '@dev/testing/scoring/scoring-match';
import {
  offlineNetwork,
  responseLosingNetwork,
  sleep,
  workingNetwork,
  type Network,
} from '@dev/testing/scoring/simulated-device';

import { isResultUnsent } from '../log/local-log';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a batch that is resent after a lost response counts each point once', async () => {
  const { server, device } = await startMatch();
  device.network = responseLosingNetwork;
  device.tap('HHA');
  await advanceUntilIdle();

  device.network = workingNetwork;
  await advanceUntilIdle();

  expect(server.getSnapshot().setScores).toEqual([{ home: 2, away: 1 }]);
  expect(device.getPendingCount()).toBe(0);
});

test.each<[string, Network]>([
  ['a stopped server', offlineNetwork],
  ['a request that times out', () => new Promise(() => undefined)],
  ["a captive portal's page", async () => new Response('<html>Sign in to Wi-Fi</html>')],
  ["a captive portal's JSON", async () => Response.json({ captive: true })],
  ["a proxy's 404", async () => new Response('Not found', { status: 404 })],
  ['a 429', async () => createErrorResponse('rate_limited')],
  ['a 500', async () => createErrorResponse('internal_error')],
])('points stay pending through %s and then arrive', async (_, network) => {
  const { server, device } = await startMatch();
  device.network = network;
  device.tap('HAH');
  await advanceUntilIdle();
  expect(device.getPendingCount()).toBe(3);

  device.network = workingNetwork;
  await advanceUntilIdle();

  expect(server.record.events).toHaveLength(3);
});

test('a success does not acknowledge a tap made during the request', async () => {
  const { device } = await startMatch();
  device.network = (deliver) => sleep(1_000).then(deliver);
  device.tap('H');
  await jest.advanceTimersByTimeAsync(500);

  device.tap('A');
  await jest.advanceTimersByTimeAsync(700);

  expect(device.getPendingCount()).toBe(1);
});

test('a queue of more than 500 events is split into batches', async () => {
  const { server } = await startMatch(formatRallies(300, 300));

  expect(server.record.events).toHaveLength(600);
});

test('points are sent although the connectivity hint says offline', async () => {
  const { server, device } = await startMatch();
  device.scoring.handleConnectivityChange(false);

  device.tap('H');
  await advanceUntilIdle();

  expect(server.record.events).toHaveLength(1);
  expect(device.getState().isServerReachable).toBe(true);
});

test('a reconnect sends without waiting for the backoff delay', async () => {
  const { server, device } = await startMatch();
  device.network = offlineNetwork;
  device.tap('H');
  await advanceUntilIdle();

  device.network = workingNetwork;
  device.scoring.handleConnectivityChange(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(server.record.events).toHaveLength(1);
});

test('a request that keeps failing does not block the others', async () => {
  const { server, device } = await startMatch();
  device.network = async (deliver, request) =>
    request.url.includes('broken-match') ? createErrorResponse('internal_error') : deliver();
  device.getUserScoring().refreshMatch('broken-match');

  device.tap('H');
  await advanceUntilIdle();

  expect(server.record.events).toHaveLength(1);
});

test('after a 401 the log waits for the same user to sign in again', async () => {
  const { server, device } = await startMatch();
  device.network = async () => createErrorResponse('unauthorized');
  device.tap('HH');
  await advanceUntilIdle();
  device.network = workingNetwork;

  device.setUser('another-user');
  await advanceUntilIdle();
  expect(server.record).toMatchObject({ events: [], rejectedLogs: {} });

  device.setUser(SCORER_ID);
  await advanceUntilIdle();
  expect(server.record.events).toHaveLength(2);
});

test('a result is unsent until the server acknowledges its last event', async () => {
  const { device } = await startMatch(`${formatRallies(25, 0)}E${formatRallies(25, 0)}`);

  device.tap('E');
  expect(isResultUnsent(device.getLog())).toBe(true);

  await advanceUntilIdle();
  expect(isResultUnsent(device.getLog())).toBe(false);
});
