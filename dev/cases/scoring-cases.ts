import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { MatchRules, SetScore, Side } from '@/api';
import { getMatchPointSide, getSetPointSide, getSetScores } from '@/scoring/rules/match-state';
import { replayEvents } from '@/scoring/rules/replay';
import { getMatchWinner } from '@/scoring/rules/sets';

import { parseEvents } from './event-notation';

export interface ScoringCase {
  id: string;
  rules: MatchRules;
  events: string;
  expected: Record<string, unknown> & { setScores?: SetScore[] };
}

interface RallyLog extends Omit<ScoringCase, 'events'> {
  sets: { firstServer: Side | null; rallies: string }[];
}

const FIRST_SERVE_LETTERS = { home: 'S', away: 's' };

/** Reads whichever of event-logs.json and rally-logs.json `directory` holds. */
export function readScoringCases(directory: string): ScoringCase[] {
  return [
    ...readCaseFile<ScoringCase>(join(directory, 'event-logs.json')),
    ...readCaseFile<RallyLog>(join(directory, 'rally-logs.json')).map(convertRallyLog),
  ];
}

/** Replays a case and returns the fields that its `expected` names, and any unexpected refusal. */
export function runScoringCase({ rules, events, expected }: ScoringCase): Record<string, unknown> {
  const { state, invalidSeq } = replayEvents(rules, parseEvents(events));
  if (invalidSeq !== null) return { invalidSeq };

  const outcome = {
    matchPhase: state.phase,
    setScores: getSetScores(state),
    servingSide: state.servingSide,
    setPointSide: getSetPointSide(rules, state),
    matchPointSide: getMatchPointSide(rules, state),
    remainingTimeouts: state.remainingTimeouts,
    winner: state.phase === 'match_over' ? getMatchWinner(rules, getSetScores(state)) : null,
  };
  return Object.fromEntries(Object.entries(outcome).filter(([field]) => field in expected));
}

function readCaseFile<Case>(path: string): Case[] {
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : [];
}

function convertRallyLog({ id, rules, sets, expected }: RallyLog): ScoringCase {
  const events = sets
    .map((set) => `${set.firstServer ? FIRST_SERVE_LETTERS[set.firstServer] : ''}${set.rallies}E`)
    .join('');
  return { id, rules, events, expected };
}
