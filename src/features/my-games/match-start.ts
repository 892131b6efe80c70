import type { Match } from '@/api';
import { formatVenueDay, formatVenueTime, isVenueToday } from '@/i18n';

/** "11:00" on the day of the match, and "Tomorrow 11:00" before it. */
export function formatMatchStart(match: Match, now: number): string {
  const time = formatVenueTime(match.scheduledAt);
  return isVenueToday(match.scheduledAt, now)
    ? time
    : `${formatVenueDay(match.scheduledAt, now)} ${time}`;
}
