import { formatRallies, INDOOR_RULES, parseEvents } from '@dev/cases/event-notation';
import { BEACH_RULES } from '@dev/testing/builders';

import { replayEvents } from './replay';
import { findLatestSideSwitch, isSideSwitchAnswered } from './side-switch';

const ONE_SET_ALL = `${formatRallies(25, 23)}E${formatRallies(23, 25)}E`;
const ONE_BEACH_SET_ALL = `${formatRallies(21, 19)}E${formatRallies(19, 21)}E`;

function findIndoorSwitch(notation: string) {
  const { state } = replayEvents(INDOOR_RULES, parseEvents(notation));
  return findLatestSideSwitch(INDOOR_RULES, 'indoor6', state);
}

function findBeachSwitch(notation: string) {
  const { state } = replayEvents(BEACH_RULES, parseEvents(notation));
  return findLatestSideSwitch(BEACH_RULES, 'beach2', state);
}

test('indoor teams do not switch during the first set', () => {
  expect(findIndoorSwitch(formatRallies(20, 15))).toBeNull();
});

test('indoor teams switch after each set', () => {
  expect(findIndoorSwitch(`${formatRallies(25, 3)}E`)).toEqual({ setIndex: 1, switchIndex: 0 });
});

test.each([
  [7, 7, 0],
  [8, 7, 1],
  [14, 13, 1],
])('at %i–%i in an indoor deciding set the switch index is %i', (home, away, switchIndex) => {
  const actual = findIndoorSwitch(ONE_SET_ALL + formatRallies(home, away));

  expect(actual).toEqual({ setIndex: 2, switchIndex });
});

test.each([
  [3, 3, undefined],
  [4, 3, 1],
  [7, 6, 1],
  [7, 7, 2],
])('at %i–%i in a beach set to 21 the switch index is %s', (home, away, expected) => {
  expect(findBeachSwitch(formatRallies(home, away))?.switchIndex).toBe(expected);
});

test('beach teams switch every 5 points in a set to 15', () => {
  const actual = findBeachSwitch(ONE_BEACH_SET_ALL + formatRallies(3, 2));

  expect(actual).toEqual({ setIndex: 2, switchIndex: 1 });
});

test('the point that wins a set prompts no switch', () => {
  expect(findBeachSwitch(formatRallies(21, 14))).toBeNull();
});

test.each([
  [0, 3, true],
  [1, 1, true],
  [1, 2, true],
  [1, 3, false],
  [2, 0, false],
])(
  'answering switch 2 of set 1 covers set %i, switch %i: %s',
  (setIndex, switchIndex, expected) => {
    const lastAnswered = { setIndex: 1, switchIndex: 2 };

    expect(isSideSwitchAnswered({ setIndex, switchIndex }, lastAnswered)).toBe(expected);
  },
);
