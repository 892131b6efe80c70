import { buildTournament } from '@dev/testing';

import { findErrors } from './validation';
import { changeCapacity, changeDiscipline, createDefaultValues, type WizardValues } from './values';

function buildValues(overrides: Partial<WizardValues> = {}): WizardValues {
  return { ...createDefaultValues('Europe/Rome'), ...overrides };
}

describe('findErrors', () => {
  test.each(['indoor6', 'beach2', 'beach3', 'beach4', 'green'] as const)(
    'accepts the defaults of %s',
    (discipline) => {
      expect(findErrors(changeDiscipline(buildValues(), discipline))).toEqual({});
    },
  );

  test.each<[string, Partial<WizardValues>, Record<string, string>]>([
    ['a name of 61 characters', { name: '🏐'.repeat(61) }, { name: 'Use at most 60 characters' }],
    [
      '32 days',
      { dates: { startDate: '2130-07-01', endDate: '2130-08-01' } },
      { endDate: 'A tournament can last 31 days at most' },
    ],
    [
      'dates that have passed',
      { dates: { startDate: '2020-07-01', endDate: '2020-07-01' } },
      { endDate: 'These dates have passed' },
    ],
    ['rosterMax below rosterMin', { rosterMin: 4 }, { rosterMax: 'Enter 4 to 30 players' }],
    [
      'more women than players on court',
      { minWomenOnCourt: 3 },
      { minWomenOnCourt: 'Enter 0 to 2' },
    ],
    ['an empty capacity', { capacity: null }, { capacity: 'Enter 2 to 128 teams' }],
    ['a pool of one team', { poolCount: 5 }, { poolCount: 'Enter 1 to 4 for 8 teams' }],
    [
      'a pool of 17 teams',
      { capacity: 17, poolCount: 1 },
      { poolCount: 'Enter 2 to 8 for 17 teams' },
    ],
    [
      'more qualifiers than the smallest pool has teams',
      { capacity: 7, advancePerPool: 4 },
      { advancePerPool: 'Enter 1 to 3 teams' },
    ],
    [
      'more than 64 qualifiers',
      { capacity: 128, poolCount: 32, advancePerPool: 3 },
      { advancePerPool: 'Enter 1 to 2 teams' },
    ],
  ])('refuses %s', (_description, overrides, expected) => {
    expect(findErrors(buildValues(overrides))).toEqual(expected);
  });

  test('refuses a capacity below the confirmed count', () => {
    const errors = findErrors(buildValues({ capacity: 4 }), buildTournament({ confirmedCount: 6 }));

    expect(errors).toEqual({ capacity: '6 teams are already in' });
  });

  test('accepts past dates that an edit leaves unchanged', () => {
    const dates = { startDate: '2020-07-01', endDate: '2020-07-01' };

    expect(findErrors(buildValues({ dates }), buildTournament({ settings: dates }))).toEqual({});
  });
});

test('changing the discipline keeps the values that the organizer has set', () => {
  const values = buildValues();
  const customised = { ...values, rules: { ...values.rules, setPoints: 15 } };

  expect(changeDiscipline(customised, 'indoor6')).toMatchObject({
    rules: { setPoints: 15, timeoutsPerSet: 2 },
    rosterMin: 6,
  });
});

test.each([
  ['follows the capacity while it is the suggested one', 2, 4],
  ['stays once the organizer has chosen another', 1, 1],
])('the pool count %s', (_description, poolCount, expected) => {
  expect(changeCapacity(buildValues({ poolCount }), 16).poolCount).toBe(expected);
});
