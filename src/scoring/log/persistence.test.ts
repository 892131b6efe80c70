import { advanceUntilIdle, SCORER_ID, startMatch } from '@dev/testing/scoring/scoring-match';
import { offlineNetwork, sleep, workingNetwork } from '@dev/testing/scoring/simulated-device';
import formatOneRecords from '@dev/testing/scoring/stored-format-1.json';

import { getLogKey } from './stored-format';

const DAY_MS = 24 * 60 * 60 * 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('5 taps made offline are still pending after the app is killed', async () => {
  const { device } = await startMatch();
  device.network = offlineNetwork;
  device.tap('HAHHA');
  await advanceUntilIdle();

  device.restart();
  await advanceUntilIdle();

  expect(device.getScore()).toEqual({ home: 3, away: 2 });
  expect(device.getPendingCount()).toBe(5);
});

test('the orientation of the halves survives a restart', async () => {
  const { server, device } = await startMatch('HAH');
  device.getUserScoring().swapHalves(server.match.id);
  await advanceUntilIdle();

  device.restart();
  await advanceUntilIdle();

  expect(device.getLog().areHalvesSwapped).toBe(true);
});

test('an event is not sent before its write has finished', async () => {
  const { server, device } = await startMatch();
  device.beforeWrite = () => sleep(5_000);

  device.tap('H');
  device.scoring.reconcileLogs();
  await jest.advanceTimersByTimeAsync(4_000);

  expect(server.record.events).toEqual([]);
});

test('a failed write is reported and retried', async () => {
  const { server, device } = await startMatch();
  device.beforeWrite = () => Promise.reject(new Error('Disk is full'));
  device.tap('H');
  await advanceUntilIdle();
  expect(device.getState().hasStorageError).toBe(true);

  device.beforeWrite = async () => undefined;
  await advanceUntilIdle();

  expect(device.getState().hasStorageError).toBe(false);
  expect(server.record.events).toHaveLength(1);
});

test('a log is not cleared in storage before its rejected copy is written', async () => {
  const { server, device } = await startMatch();
  server.handOver();
  device.beforeWrite = async (key) => {
    if (!key.includes('rejected-log')) return;
    device.network = offlineNetwork;
    throw new Error('Disk is full');
  };
  device.tap('HA');
  await advanceUntilIdle();
  server.update({ rejectedLogs: {} });

  device.beforeWrite = async () => undefined;
  device.network = workingNetwork;
  device.restart();
  await advanceUntilIdle();

  expect(Object.values(server.record.rejectedLogs).flat()).toHaveLength(2);
});

// The fixture is what released builds wrote to phones, so it is never regenerated.
test('a log stored in format 1 opens with its score and its pending events', async () => {
  const { device } = await startMatch();
  device.network = offlineNetwork;
  for (const [key, record] of Object.entries(formatOneRecords)) {
    device.storedItems.set(key, JSON.stringify(record));
  }

  device.restart();
  await advanceUntilIdle();

  expect(device.getScore()).toEqual({ home: 2, away: 1 });
  expect(device.getPendingCount()).toBe(4);
});

test('a record in an unknown format is copied aside before a download replaces it', async () => {
  const { server, device } = await startMatch('H');
  const key = getLogKey(SCORER_ID, server.match.id);
  device.storedItems.set(key, '{"version":99}');

  device.restart();
  await advanceUntilIdle();

  expect(device.storedItems.get(`unreadable:${key}`)).toBe('{"version":99}');
  expect(device.getScore()).toEqual({ home: 1, away: 0 });
});

test.each([
  [6, true],
  [7, false],
])('%i days after a match is final, its log is stored: %s', async (dayCount, expected) => {
  const { server, device } = await startMatch('HA');
  server.finalise();
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

  device.restart();
  await advanceUntilIdle();

  expect(device.storedItems.has(getLogKey(SCORER_ID, server.match.id))).toBe(expected);
});

test('a rejected log that the server does not hold outlasts the 7 days', async () => {
  const { server, device } = await startMatch();
  server.finalise();
  device.network = (deliver, request) =>
    request.method === 'PUT' ? offlineNetwork(deliver, request) : deliver();
  device.tap('HA');
  await advanceUntilIdle();
  jest.setSystemTime(Date.now() + 8 * DAY_MS);

  device.restart();
  await advanceUntilIdle();

  expect(Object.values(device.getState().rejectedLogs)).toHaveLength(1);
});

test('an assignment without events is forgotten when it goes to another scorer', async () => {
  const { server, device } = await startMatch();
  server.assignScorer('another-user');

  device.scoring.reconcileLogs();
  await advanceUntilIdle();

  expect(device.getState().logs).toEqual({});
});
