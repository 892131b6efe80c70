import { formatRallies } from '@dev/cases/event-notation';
import { createErrorResponse } from '@dev/testing/scoring/fake-scoring-server';
import {
  advanceUntilIdle,
  SCORER_ID,
  startDevice,
  startMatch,
} from '@dev/testing/scoring/scoring-match';
import { offlineNetwork, sleep, workingNetwork } from '@dev/testing/scoring/simulated-device';

import { findRefusal } from '../log/local-log';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a second phone that opens a match at 17–15', () => {
  async function startSecondPhone() {
    const { server, device: firstPhone } = await startMatch(formatRallies(17, 15));
    return { server, firstPhone, secondPhone: await startDevice(server) };
  }

  async function handOverAndScore() {
    const phones = await startSecondPhone();
    phones.server.handOver();
    phones.secondPhone.scoring.reconcileLogs();
    await advanceUntilIdle();
    phones.secondPhone.tap('A');
    await advanceUntilIdle();
    return phones;
  }

  test('is refused before any tap', async () => {
    const { secondPhone } = await startSecondPhone();

    expect(findRefusal(secondPhone.getLog(), SCORER_ID)).toBe('another_scorer_active');
  });

  test('continues from 17–15 after a hand-over', async () => {
    const { server } = await handOverAndScore();

    expect(server.getSnapshot().setScores).toEqual([{ home: 17, away: 16 }]);
  });

  test("turns the first phone's late events into a rejected log", async () => {
    const { server, firstPhone } = await handOverAndScore();

    firstPhone.tap('HH');
    await advanceUntilIdle();

    expect(server.getSnapshot().setScores).toEqual([{ home: 17, away: 16 }]);
    expect(Object.values(server.record.rejectedLogs).flat()).toHaveLength(34);
    expect(firstPhone.getPendingCount()).toBe(0);
  });

  test('leaves the first phone reporting its own events after a later reset', async () => {
    const { server, firstPhone } = await handOverAndScore();
    firstPhone.tap('HH');
    const ownLastEventId = firstPhone.getLog().events.at(-1)?.id;
    await advanceUntilIdle();

    server.reset();
    firstPhone.scoring.reconcileLogs();
    await advanceUntilIdle();

    expect(firstPhone.getLog().rejection?.logId).toBe(ownLastEventId);
  });
});

test('events from before a reset are not resent into the new epoch', async () => {
  const { server, device } = await startMatch('HHA');
  server.reset();

  device.scoring.reconcileLogs();
  await advanceUntilIdle();

  expect(server.record.events).toEqual([]);
});

test('after a reset the scorer starts again from 0–0', async () => {
  const { server, device } = await startMatch('HHA');
  server.reset();
  device.tap('H');
  await advanceUntilIdle();

  device.getUserScoring().dismissRejection(server.match.id);
  device.tap('A');
  await advanceUntilIdle();

  expect(server.getSnapshot().setScores).toEqual([{ home: 0, away: 1 }]);
});

test('a download that arrives after newer taps keeps them', async () => {
  const { server, device } = await startMatch('H');
  device.network = async (deliver) => {
    const response = await deliver();
    await sleep(2_000);
    return response;
  };
  device.scoring.reconcileLogs();
  await jest.advanceTimersByTimeAsync(1_000);

  device.tap('AA');
  await advanceUntilIdle();

  expect(server.getSnapshot().setScores).toEqual([{ home: 1, away: 2 }]);
});

test('a tap after a restored backup resends what the backup lacks', async () => {
  const { server, device } = await startMatch('HA');
  const backup = server.record;
  device.tap('HH');
  await advanceUntilIdle();
  server.record = backup;

  device.tap('A');
  await advanceUntilIdle();

  expect(server.getSnapshot().setScores).toEqual([{ home: 3, away: 2 }]);
});

test('a log that a download contradicts is rejected and replaced', async () => {
  const { server, device: firstPhone } = await startMatch('HH');
  server.reset();
  (await startDevice(server)).tap('A');
  await advanceUntilIdle();

  firstPhone.scoring.reconcileLogs();
  await advanceUntilIdle();

  expect(firstPhone.getLog().rejection?.code).toBe('log_diverged');
  expect(firstPhone.getScore()).toEqual({ home: 0, away: 1 });
});

test('taps on a match that was closed meanwhile are uploaded as a rejected log', async () => {
  const { server, device } = await startMatch('H');
  server.finalise();

  device.tap('AA');
  await advanceUntilIdle();

  expect(findRefusal(device.getLog(), SCORER_ID)).toBe('match_closed');
  expect(Object.values(server.record.rejectedLogs).flat()).toHaveLength(3);
});

test('a rejected log takes no tap until the match is downloaded again', async () => {
  const { device } = await startMatch('H');
  device.network = async () => {
    device.network = offlineNetwork;
    return createErrorResponse('invalid_event');
  };
  device.tap('H');
  await advanceUntilIdle();

  device.tap('A');

  expect(device.getLog().events).toEqual([]);
});

test('the upload of a rejected log is retried', async () => {
  const { server, device } = await startMatch();
  server.handOver();
  device.network = (deliver, request) =>
    request.method === 'PUT' ? offlineNetwork(deliver, request) : deliver();
  device.tap('H');
  await advanceUntilIdle();

  device.network = workingNetwork;
  await advanceUntilIdle();

  expect(Object.values(server.record.rejectedLogs).flat()).toHaveLength(1);
});

test('a discarded match keeps its score and stops counting as pending', async () => {
  const { server, device } = await startMatch();
  server.update({ isDiscarded: true });
  device.tap('HHA');
  await advanceUntilIdle();

  device.restart();
  await advanceUntilIdle();

  expect(device.getScore()).toEqual({ home: 2, away: 1 });
  expect(device.getPendingCount()).toBe(0);
});
