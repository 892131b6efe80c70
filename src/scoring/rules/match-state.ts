import type { EventType, MatchRules, SetScore, Side } from '@/api';

import { addPoint, getMatchWinner, getSetWinner, SIDES } from './sets';
import type { MatchState } from './types';

/** Returns the score of every set, the current one included. */
export function getSetScores(state: MatchState): SetScore[] {
  return [...state.previousSets, state.currentSet];
}

export function getSetPointSide(rules: MatchRules, state: MatchState): Side | null {
  if (state.phase !== 'in_play') return null;
  const setIndex = state.previousSets.length;
  return (
    SIDES.find((side) => getSetWinner(rules, setIndex, addPoint(state.currentSet, side))) ?? null
  );
}

export function getMatchPointSide(rules: MatchRules, state: MatchState): Side | null {
  const side = getSetPointSide(rules, state);
  return side && getMatchWinner(rules, [...state.previousSets, addPoint(state.currentSet, side)]);
}

/** Returns the side that an event belongs to, or null for `set_end` and `undo`. */
export function getEventSide(type: EventType): Side | null {
  return SIDES.find((side) => type.endsWith(side)) ?? null;
}

export function isPoint(type: EventType): boolean {
  return type === 'point_home' || type === 'point_away';
}

export function isTimeout(type: EventType): boolean {
  return type === 'timeout_home' || type === 'timeout_away';
}

/** Returns who won each rally of the current set, oldest first. */
export function getRallyWinners(state: MatchState): Side[] {
  const rallyCount = state.currentSet.home + state.currentSet.away;
  const winners: Side[] = [];
  for (let { origin } = state; origin && winners.length < rallyCount; { origin } = origin.state) {
    const side = getEventSide(origin.event.type);
    if (side && isPoint(origin.event.type)) winners.push(side);
  }
  return winners.reverse();
}
