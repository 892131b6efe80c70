import moment from 'moment';

import type { MatchRules, PointEvent, Side } from '@/api';

import { getEventSide, isPoint, isTimeout } from './match-state';
import { getUndoneSeqs } from './timeline';

export interface TimeoutCountdown {
  side: Side;
  endTimeMs: number;
}

/**
 * Returns the countdown of the latest timeout, which may have elapsed, or null when that timeout
 * was undone or a point followed it. An undone point counts too, so its undo restarts nothing.
 */
export function findTimeoutCountdown(
  rules: MatchRules,
  events: readonly PointEvent[],
): TimeoutCountdown | null {
  const lastPointIndex = events.map((event) => isPoint(event.type)).lastIndexOf(true);
  const recentEvents = events.slice(lastPointIndex + 1);
  const undoneSeqs = getUndoneSeqs(recentEvents);
  const timeout = recentEvents
    .filter((event) => isTimeout(event.type) && !undoneSeqs.has(event.seq))
    .pop();
  const side = timeout && getEventSide(timeout.type);
  if (!side) return null;
  const endTime = moment(timeout.deviceTime).add(rules.timeoutSeconds, 'seconds');
  return { side, endTimeMs: endTime.valueOf() };
}

/** Caps the result at `timeoutSeconds`, because another device's clock may have been ahead. */
export function getRemainingSeconds(
  rules: MatchRules,
  countdown: TimeoutCountdown,
  nowMs: number,
): number {
  const remainingSeconds = Math.ceil(moment(countdown.endTimeMs).diff(nowMs, 'seconds', true));
  return Math.min(rules.timeoutSeconds, Math.max(0, remainingSeconds));
}
