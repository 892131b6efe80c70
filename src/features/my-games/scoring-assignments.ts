import type { Match } from '@/api';
import type { StoredMatch } from '@/scoring';

export interface ScoringAssignment {
  match: Match;
  /** Present once the match is on this device. */
  stored?: StoredMatch;
}

export function needsAttention(stored: StoredMatch): boolean {
  return stored.isResultUnsent || stored.isDiscarded || stored.hasUnseenRejection;
}

export function isInProgress({ match, stored }: ScoringAssignment): boolean {
  return match.snapshot.status === 'live' || Boolean(stored?.setScores.length);
}

function compareAssignments(first: ScoringAssignment, second: ScoringAssignment): number {
  return (
    Number(isInProgress(second)) - Number(isInProgress(first)) ||
    Date.parse(first.match.scheduledAt) - Date.parse(second.match.scheduledAt)
  );
}

/**
 * Merges the server's list with the matches on this device, which are all that a scorer has
 * without a connection. Matches in progress come first, then the soonest.
 */
export function listScoringAssignments(
  serverMatches: Match[],
  storedMatches: StoredMatch[],
): ScoringAssignment[] {
  const assignments = new Map<string, ScoringAssignment>();
  for (const match of serverMatches) {
    const { status } = match.snapshot;
    if (status === 'scheduled' || status === 'live') assignments.set(match.id, { match });
  }
  for (const stored of storedMatches) {
    const { id } = stored.match;
    if (needsAttention(stored)) assignments.delete(id);
    else if (stored.isScorable) {
      assignments.set(id, { match: assignments.get(id)?.match ?? stored.match, stored });
    }
  }
  return [...assignments.values()].sort(compareAssignments);
}
