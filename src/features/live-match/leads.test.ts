import { computeLeads } from './leads';

it('returns the home lead after each rally', () => {
  expect(computeLeads('HAAAH', { home: 2, away: 3 })).toEqual([1, 0, -1, -2, -1]);
});

it('ends at the real lead when early rallies are missing', () => {
  expect(computeLeads('AH', { home: 70, away: 69 })).toEqual([0, 1]);
});
