import type { Match } from '@/api';
import { formatVenueDay, formatVenueTime, getVenueDate, toVenueTimestamp } from '@/i18n';

export function isVenueToday({ scheduledAt }: Match, now: number): boolean {
  return getVenueDate(scheduledAt) === getVenueDate(toVenueTimestamp(now, scheduledAt));
}

/** "11:00" on the day of the match, and "Tomorrow 11:00" before it. */
export function formatMatchStart(match: Match, now: number): string {
  const time = formatVenueTime(match.scheduledAt);
  return isVenueToday(match, now) ? time : `${formatVenueDay(match.scheduledAt, now)} ${time}`;
}
