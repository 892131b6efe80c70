import { readScoringCases, runScoringCase } from '@dev/cases/scoring-cases';

test.each(readScoringCases('server/internal/rules/testdata'))('$id', (scoringCase) => {
  expect(runScoringCase(scoringCase)).toEqual(scoringCase.expected);
});
