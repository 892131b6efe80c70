import type { Match, MatchSnapshot } from '@/api';
import { getSideName, getStageName } from '@/components/volleyball';
import { formatScore, formatVenueStart, joinDetails } from '@/i18n';

/** "High Tide 2–0 Dune Crew". */
export function formatResult(match: Match, { setsWon }: MatchSnapshot): string {
  return [getSideName(match, 'home'), formatScore(setsWon), getSideName(match, 'away')].join(' ');
}

/** "Pool A · 11:00 · Court 1". */
export function formatBooking(match: Match): string {
  return joinDetails(getStageName(match), formatVenueStart(match.scheduledAt), match.court.label);
}
