import { BEACH_RULES, buildTournamentInput } from '@dev/testing/builders';

import { listEntryRules, listPlayRules, type RuleLine } from './rule-lines';

const getTitles = (lines: RuleLine[]) => lines.map((line) => line.title);

it('lists only the entry rules that apply', () => {
  expect(getTitles(listEntryRules(buildTournamentInput()))).toEqual([
    '2 to 3 players per team',
    'Any age',
  ]);
});

it('says on which day the age counts', () => {
  expect(listEntryRules(buildTournamentInput({ ageCategory: 'u18' }))).toContainEqual(
    expect.objectContaining({ title: 'Under 18', subtitle: 'Your age on 15 June counts.' }),
  );
});

it('lists pool and knockout rules apart when they differ', () => {
  const settings = buildTournamentInput({
    rules: { ...BEACH_RULES, bestOf: 1 },
    bracketRules: BEACH_RULES,
  });
  expect(getTitles(listPlayRules(settings))).toEqual(
    expect.arrayContaining(['Pools: One set to 21', 'Knockout: Best of 3, sets to 21']),
  );
});

it('promises no knockout when one team qualifies', () => {
  const [format] = listPlayRules(buildTournamentInput({ poolCount: 1, advancePerPool: 1 }));
  expect(format?.subtitle).toBe('The top team wins the tournament.');
});
