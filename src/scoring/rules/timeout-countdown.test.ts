import { EVENT_TIME, INDOOR_RULES, parseEvents } from '@dev/cases/event-notation';

import { findTimeoutCountdown, getRemainingSeconds } from './timeout-countdown';

const START_TIME_MS = Date.parse(EVENT_TIME);

function findCountdown(notation: string) {
  return findTimeoutCountdown(INDOOR_RULES, parseEvents(notation));
}

test('a countdown ends timeoutSeconds after the device time of its event', () => {
  expect(findCountdown('Ha')).toEqual({ side: 'away', endTimeMs: START_TIME_MS + 30_000 });
});

test.each([
  ['a point', 'hH'],
  ['undoing the timeout', 'hU'],
  ['a point that is then undone', 'hHU'],
])('%s ends the countdown', (_, notation) => {
  expect(findCountdown(notation)).toBeNull();
});

test('undoing a second timeout returns to the first', () => {
  expect(findCountdown('haU')?.side).toBe('home');
});

test.each([
  [8_200, 22],
  [30_000, 0],
  [90_000, 0],
  [-60_000, 30],
])('%i ms after the timeout, %i seconds remain', (elapsedMs, expected) => {
  const countdown = { side: 'home', endTimeMs: START_TIME_MS + 30_000 } as const;

  expect(getRemainingSeconds(INDOOR_RULES, countdown, START_TIME_MS + elapsedMs)).toBe(expected);
});
