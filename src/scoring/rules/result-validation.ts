import type { MatchRules, SetScore } from '@/api';

import { getMatchWinner, getSetWinner, getTargetPoints, MINIMUM_LEAD } from './sets';

export interface ResultError {
  /**
   * - `set_unfinished`: nobody has the target points with a 2-point lead (25–24).
   * - `set_overplayed`: the set would have ended earlier (27–20 in a set to 25).
   * - `extra_set`: the match was won before this set.
   * - `missing_set`: nobody has won the match, so this set is required.
   */
  code: 'set_unfinished' | 'set_overplayed' | 'extra_set' | 'missing_set';
  setIndex: number;
  targetPoints: number;
}

/** Returns the first reason why typed `setScores` are not a legal finished match, or null. */
export function findResultError(
  rules: MatchRules,
  setScores: readonly SetScore[],
): ResultError | null {
  const createError = (code: ResultError['code'], setIndex: number) => ({
    code,
    setIndex,
    targetPoints: getTargetPoints(rules, setIndex),
  });

  for (const [setIndex, score] of setScores.entries()) {
    if (getMatchWinner(rules, setScores.slice(0, setIndex))) {
      return createError('extra_set', setIndex);
    }
    if (!getSetWinner(rules, setIndex, score)) return createError('set_unfinished', setIndex);
    if (isOverplayed(rules, setIndex, score)) return createError('set_overplayed', setIndex);
  }
  return getMatchWinner(rules, setScores) ? null : createError('missing_set', setScores.length);
}

function isOverplayed(rules: MatchRules, setIndex: number, { home, away }: SetScore): boolean {
  const isPastTarget = Math.max(home, away) > getTargetPoints(rules, setIndex);
  return isPastTarget && Math.abs(home - away) > MINIMUM_LEAD;
}
