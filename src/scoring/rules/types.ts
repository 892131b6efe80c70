import type { PointEvent, SetScore, Side } from '@/api';

export type MatchPhase = 'in_play' | 'set_won' | 'match_over';

/** An immutable position in a match. `origin` links to the previous one, which undo returns to. */
export interface MatchState {
  phase: MatchPhase;
  /** The sets before the current one. The last set stays current once the match is over. */
  previousSets: readonly SetScore[];
  currentSet: SetScore;
  firstServingSide: Side;
  servingSide: Side;
  remainingTimeouts: Record<Side, number>;
  origin: { event: PointEvent; state: MatchState } | null;
}
