import type { Match } from '@/api';
import { formatVenueDay, formatVenueTime, toVenueTimestamp } from '@/i18n';

/** Formats `instant` in the venue time of `match`: "Today 10:55". */
export function formatVenueInstant(instant: string, match: Match): string {
  const timestamp = toVenueTimestamp(instant, match.scheduledAt);
  return `${formatVenueDay(timestamp)} ${formatVenueTime(timestamp)}`;
}
