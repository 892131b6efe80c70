import type { MatchRules, PointEvent, SetScore } from '@/api';

import { applyEvent, createInitialState } from './replay';

export interface TimelineEntry {
  event: PointEvent;
  /** The set that the event belongs to. A `set_end` belongs to the set that it ends. */
  setIndex: number;
  /** That set's score after the event. */
  score: SetScore;
  isUndone: boolean;
}

/** Pairs each event, undos included, with the score it led to. Stops at the first invalid event. */
export function buildTimeline(rules: MatchRules, events: readonly PointEvent[]): TimelineEntry[] {
  const undoneSeqs = getUndoneSeqs(events);
  const entries: TimelineEntry[] = [];
  let state = createInitialState(rules);
  for (const event of events) {
    const nextState = applyEvent(rules, state, event);
    if (!nextState) break;
    const { previousSets, currentSet } = event.type === 'set_end' ? state : nextState;
    entries.push({
      event,
      setIndex: previousSets.length,
      score: currentSet,
      isUndone: undoneSeqs.has(event.seq),
    });
    state = nextState;
  }
  return entries;
}

export function getUndoneSeqs(events: readonly PointEvent[]): Set<number> {
  return new Set(events.flatMap((event) => event.targetSeq ?? []));
}
