import type { MatchRules, SetScore, Side } from '@/api';

export const SIDES: readonly Side[] = ['home', 'away'];

export const MINIMUM_LEAD = 2;

export function getOpponent(side: Side): Side {
  return side === 'home' ? 'away' : 'home';
}

export function addPoint(score: SetScore, side: Side): SetScore {
  return side === 'home'
    ? { home: score.home + 1, away: score.away }
    : { home: score.home, away: score.away + 1 };
}

export function getRequiredSetCount(rules: MatchRules): number {
  return Math.ceil(rules.bestOf / 2);
}

export function isLastPossibleSet(rules: MatchRules, setIndex: number): boolean {
  return setIndex === rules.bestOf - 1;
}

export function getTargetPoints(rules: MatchRules, setIndex: number): number {
  const isDecidingSet = rules.bestOf > 1 && isLastPossibleSet(rules, setIndex);
  return isDecidingSet ? rules.decidingSetPoints : rules.setPoints;
}

export function getSetWinner(rules: MatchRules, setIndex: number, score: SetScore): Side | null {
  const leader = score.home > score.away ? 'home' : 'away';
  const hasTargetPoints = score[leader] >= getTargetPoints(rules, setIndex);
  const hasLead = Math.abs(score.home - score.away) >= MINIMUM_LEAD;
  return hasTargetPoints && hasLead ? leader : null;
}

/** Counts the sets that each side has won. An unfinished set counts for neither. */
export function countSetsWon(rules: MatchRules, setScores: readonly SetScore[]): SetScore {
  const setsWon = { home: 0, away: 0 };
  setScores.forEach((score, setIndex) => {
    const winner = getSetWinner(rules, setIndex, score);
    if (winner) setsWon[winner] += 1;
  });
  return setsWon;
}

export function getMatchWinner(rules: MatchRules, setScores: readonly SetScore[]): Side | null {
  const setsWon = countSetsWon(rules, setScores);
  return SIDES.find((side) => setsWon[side] >= getRequiredSetCount(rules)) ?? null;
}
