import { INDOOR_RULES } from '@dev/cases/event-notation';

import { findResultError } from './result-validation';

function parseSetScores(text: string) {
  return text.split(' ').map((score) => {
    const [home = 0, away = 0] = score.split('-').map(Number);
    return { home, away };
  });
}

test.each(['25-0 25-23', '31-29 20-25 15-13', '23-25 24-26'])('%s is a legal result', (text) => {
  expect(findResultError(INDOOR_RULES, parseSetScores(text))).toBeNull();
});

test.each([
  ['25-24 25-10', 'set_unfinished', 0],
  ['25-10 21-10', 'set_unfinished', 1],
  ['27-20 25-10', 'set_overplayed', 0],
  ['25-10 10-25 25-10', 'set_overplayed', 2],
  ['25-10 25-10 15-10', 'extra_set', 2],
  ['25-10 10-25', 'missing_set', 2],
])('%s is refused as %s at set index %i', (text, code, setIndex) => {
  expect(findResultError(INDOOR_RULES, parseSetScores(text))).toMatchObject({ code, setIndex });
});

test('a one-set match plays to setPoints', () => {
  const actual = findResultError({ ...INDOOR_RULES, bestOf: 1 }, parseSetScores('15-10'));

  expect(actual).toEqual({ code: 'set_unfinished', setIndex: 0, targetPoints: 25 });
});
