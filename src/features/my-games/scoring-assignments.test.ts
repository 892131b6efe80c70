import type { StoredMatch } from '@/scoring';
import { buildEndedMatch, buildMatch } from '@dev/testing/builders';

import { listScoringAssignments } from './scoring-assignments';

function buildStoredMatch(overrides: Partial<StoredMatch> = {}): StoredMatch {
  return {
    match: buildMatch(),
    setScores: [],
    pendingCount: 0,
    isScorable: true,
    isResultUnsent: false,
    isDiscarded: false,
    hasUnseenRejection: false,
    ...overrides,
  };
}

test('lists a stored match without the server’s list', () => {
  const stored = buildStoredMatch();

  expect(listScoringAssignments([], [stored])).toEqual([{ match: stored.match, stored }]);
});

test('lists a match once when both the server and the device hold it', () => {
  expect(listScoringAssignments([buildMatch()], [buildStoredMatch()])).toHaveLength(1);
});

test('leaves out a match whose result is waiting to be sent', () => {
  const stored = buildStoredMatch({ isScorable: false, isResultUnsent: true });

  expect(listScoringAssignments([buildMatch()], [stored])).toEqual([]);
});

test('leaves out a match that has ended since the list was fetched', () => {
  expect(listScoringAssignments([buildEndedMatch()], [])).toEqual([]);
});
