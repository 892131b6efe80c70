import type { MatchRules, PointEvent, Side } from '@/api';

import { addPoint, getMatchWinner, getOpponent, getSetWinner } from './sets';
import type { MatchState } from './types';

export interface ReplayResult {
  /** The state after the last valid event. */
  state: MatchState;
  /** The seq of the first event that the rules refuse, or null when all are valid. */
  invalidSeq: number | null;
}

/** Computes a match's state from its log. It has no clock and no I/O, and a twin in Go. */
export function replayEvents(rules: MatchRules, events: readonly PointEvent[]): ReplayResult {
  let state = createInitialState(rules);
  let expectedSeq = 1;
  for (const event of events) {
    const nextState = event.seq === expectedSeq ? applyEvent(rules, state, event) : null;
    if (!nextState) return { state, invalidSeq: event.seq };
    state = nextState;
    expectedSeq += 1;
  }
  return { state, invalidSeq: null };
}

export function createInitialState(rules: MatchRules): MatchState {
  return {
    phase: 'in_play',
    previousSets: [],
    currentSet: { home: 0, away: 0 },
    firstServingSide: 'home',
    servingSide: 'home',
    remainingTimeouts: { home: rules.timeoutsPerSet, away: rules.timeoutsPerSet },
    origin: null,
  };
}

/** Returns the state after `event`, or null when the rules refuse it in `state`. */
export function applyEvent(
  rules: MatchRules,
  state: MatchState,
  event: PointEvent,
): MatchState | null {
  switch (event.type) {
    case 'point_home':
      return applyPoint(rules, state, event, 'home');
    case 'point_away':
      return applyPoint(rules, state, event, 'away');
    case 'timeout_home':
      return applyTimeout(state, event, 'home');
    case 'timeout_away':
      return applyTimeout(state, event, 'away');
    case 'first_serve_home':
      return applyFirstServe(state, event, 'home');
    case 'first_serve_away':
      return applyFirstServe(state, event, 'away');
    case 'set_end':
      return applySetEnd(rules, state, event);
    case 'undo':
      return applyUndo(state, event);
  }
}

function applyPoint(
  rules: MatchRules,
  state: MatchState,
  event: PointEvent,
  side: Side,
): MatchState | null {
  if (state.phase !== 'in_play') return null;
  const currentSet = addPoint(state.currentSet, side);
  const phase = getSetWinner(rules, state.previousSets.length, currentSet) ? 'set_won' : 'in_play';
  // Fields are listed because spreading `state` makes a replay several times slower.
  return {
    phase,
    previousSets: state.previousSets,
    currentSet,
    firstServingSide: state.firstServingSide,
    servingSide: side,
    remainingTimeouts: state.remainingTimeouts,
    origin: { event, state },
  };
}

function applyTimeout(state: MatchState, event: PointEvent, side: Side): MatchState | null {
  if (state.phase !== 'in_play' || state.remainingTimeouts[side] === 0) return null;
  const remainingTimeouts = {
    ...state.remainingTimeouts,
    [side]: state.remainingTimeouts[side] - 1,
  };
  return { ...state, remainingTimeouts, origin: { event, state } };
}

function applyFirstServe(state: MatchState, event: PointEvent, side: Side): MatchState | null {
  if (state.currentSet.home + state.currentSet.away > 0) return null;
  return { ...state, firstServingSide: side, servingSide: side, origin: { event, state } };
}

function applySetEnd(rules: MatchRules, state: MatchState, event: PointEvent): MatchState | null {
  if (state.phase !== 'set_won') return null;
  const origin = { event, state };
  const playedSets = [...state.previousSets, state.currentSet];
  if (getMatchWinner(rules, playedSets)) return { ...state, phase: 'match_over', origin };

  const firstServingSide = getOpponent(state.firstServingSide);
  return {
    ...createInitialState(rules),
    previousSets: playedSets,
    firstServingSide,
    servingSide: firstServingSide,
    origin,
  };
}

function applyUndo({ origin }: MatchState, event: PointEvent): MatchState | null {
  return origin && origin.event.seq === event.targetSeq ? origin.state : null;
}
