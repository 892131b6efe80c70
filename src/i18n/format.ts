import moment from 'moment';

import { translate } from './translate';

/** The API's calendar date format. */
export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  short: 'ddd D MMM',
  long: 'ddd D MMMM',
  dayAndMonth: 'D MMMM',
  full: 'D MMMM YYYY',
  monthAndYear: 'MMMM YYYY',
} as const;

type DateStyle = keyof typeof DATE_FORMATS;

/** Parses in UTC so that the device's time zone cannot shift the day. */
export function parseCalendarDate(date: string): moment.Moment {
  return moment.utc(date, CALENDAR_DATE_FORMAT);
}

/** Returns the device's current calendar date. */
export function getToday(now: number = Date.now()): string {
  return moment(now).format(CALENDAR_DATE_FORMAT);
}

/** "Sat 12 Jun" (short), "Sat 12 June" (long), "12 June" (dayAndMonth), "12 June 2027" (full). */
export function formatDate(date: string, style: DateStyle = 'short'): string {
  return parseCalendarDate(date).format(DATE_FORMATS[style]);
}

/** "Sat 12 Jun", "19–20 Jun" or "30 Jun – 2 Jul", with the year when it is not the current one. */
export function formatDateRange(
  startDate: string,
  endDate: string,
  style: 'short' | 'long' = 'short',
): string {
  const start = parseCalendarDate(startDate);
  const end = parseCalendarDate(endDate);
  const dayFormat = style === 'short' ? 'D MMM' : 'D MMMM';
  const yearSuffix = end.year() === moment().year() ? '' : end.format(' YYYY');
  if (startDate === endDate) return formatDate(startDate, style) + yearSuffix;
  const prefix = start.isSame(end, 'month') ? `${start.date()}–` : `${start.format(dayFormat)} – `;
  return prefix + end.format(dayFormat) + yearSuffix;
}

/** "Today", "Tomorrow", "Yesterday" or the short date. */
export function formatRelativeDate(date: string, today: string = getToday()): string {
  const dayOffset = parseCalendarDate(date).diff(parseCalendarDate(today), 'days');
  if (dayOffset === 0) return translate('common.today');
  if (dayOffset === 1) return translate('common.tomorrow');
  if (dayOffset === -1) return translate('common.yesterday');
  return formatDate(date);
}

/** "16:05", in the UTC offset that `timestamp` carries. */
export function formatVenueTime(timestamp: string): string {
  return moment.parseZone(timestamp).format('HH:mm');
}

/** "16:05:42", in the UTC offset that `timestamp` carries. */
export function formatVenueTimeWithSeconds(timestamp: string): string {
  return moment.parseZone(timestamp).format('HH:mm:ss');
}

/** Returns the calendar date of `timestamp` in the UTC offset that it carries. */
export function getVenueDate(timestamp: string): string {
  return moment.parseZone(timestamp).format(CALENDAR_DATE_FORMAT);
}

/** Returns `instant` as a timestamp in the UTC offset of `venueTimestamp`. */
export function toVenueTimestamp(instant: string | number, venueTimestamp: string): string {
  return moment(instant).utcOffset(moment.parseZone(venueTimestamp).utcOffset()).format();
}

/** "Today", "Tomorrow", "Yesterday" or the short date, by the venue's calendar. */
export function formatVenueDay(timestamp: string, now: number = Date.now()): string {
  const venueToday = getVenueDate(toVenueTimestamp(now, timestamp));
  return formatRelativeDate(getVenueDate(timestamp), venueToday);
}

export function isVenueToday(timestamp: string, now: number = Date.now()): boolean {
  return getVenueDate(timestamp) === getVenueDate(toVenueTimestamp(now, timestamp));
}

/** "15:00" on the venue's current day, otherwise "Sat 15:00". */
export function formatVenueStart(timestamp: string, now: number = Date.now()): string {
  return moment.parseZone(timestamp).format(isVenueToday(timestamp, now) ? 'HH:mm' : 'ddd HH:mm');
}

/** "20 s", "38 min", "1 h 10 min" or "3 days". Negative values count as zero. */
export function formatDuration(milliseconds: number): string {
  const duration = moment.duration(Math.max(0, milliseconds));
  const hours = Math.floor(duration.asHours());
  const minutes = duration.minutes();
  if (hours >= 48) {
    return translate('common.duration.days', { count: Math.floor(duration.asDays()) });
  }
  if (hours > 0 && minutes > 0) {
    return translate('common.duration.hoursAndMinutes', { hours, minutes });
  }
  if (hours > 0) return translate('common.duration.hours', { hours });
  if (minutes > 0) return translate('common.duration.minutes', { minutes });
  return translate('common.duration.seconds', { seconds: duration.seconds() });
}

/** "21–17". */
export function formatScore(score: { home: number; away: number }): string {
  return `${score.home}–${score.away}`;
}

/** "21–17, 21–19". */
export function formatSetScores(setScores: readonly { home: number; away: number }[]): string {
  return setScores.map(formatScore).join(', ');
}

/** Joins the non-empty parts with a middle dot: "Pool A · Court 1". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getMonthNames(): string[] {
  return moment.months();
}

/** Returns the short weekday names, Monday first. */
export function getWeekdayNames(): string[] {
  return [1, 2, 3, 4, 5, 6, 0].map((day) => moment.weekdaysShort(day));
}

/** "1st", "2nd". */
export function formatOrdinal(value: number): string {
  return moment.localeData().ordinal(value);
}

/** Trims, lower-cases and removes accents, so that a search matches text as people type it. */
export function foldText(text: string): string {
  return text.trim().normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
