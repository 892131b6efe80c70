import type { SetScore } from '@/api';

/**
 * Returns the home team's lead after each rally of `rallyWinners` ("H" or "A" per rally). It counts
 * back from `score`, because `rallyWinners` holds only the end of a long set.
 */
export function computeLeads(rallyWinners: string, score: SetScore): number[] {
  const steps = Array.from(rallyWinners, (winner) => (winner === 'H' ? 1 : -1));
  let lead = score.home - score.away - steps.reduce((sum, step) => sum + step, 0);
  return steps.map((step) => (lead += step));
}
