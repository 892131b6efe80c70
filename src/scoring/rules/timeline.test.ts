import { formatRallies, INDOOR_RULES, parseEvents } from '@dev/cases/event-notation';

import { buildTimeline } from './timeline';

function buildEntries(notation: string) {
  return buildTimeline(INDOOR_RULES, parseEvents(notation));
}

test('an undone point keeps its score, and the undo shows the restored one', () => {
  expect(buildEntries('HAU')).toMatchObject([
    { score: { home: 1, away: 0 }, isUndone: false },
    { score: { home: 1, away: 1 }, isUndone: true },
    { score: { home: 1, away: 0 }, isUndone: false },
  ]);
});

test('a set end belongs to the set that it ends', () => {
  expect(buildEntries(`${formatRallies(25, 0)}EA`).slice(-2)).toMatchObject([
    { setIndex: 0, score: { home: 25, away: 0 } },
    { setIndex: 1, score: { home: 0, away: 1 } },
  ]);
});

test('the timeline stops at the first invalid event', () => {
  expect(buildEntries('HEH')).toHaveLength(1);
});
