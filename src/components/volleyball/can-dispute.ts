import type { MatchDetail } from '@/api';

/** A dispute stays possible after the scorer reopens a match that had ended. */
export function canDispute({ match, isCaptain }: MatchDetail): boolean {
  const { status, endedAt } = match.snapshot;
  const isReopened = status === 'live' && endedAt !== undefined;
  return isCaptain && (status === 'awaiting_confirmation' || isReopened);
}
