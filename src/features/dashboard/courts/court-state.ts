import moment from 'moment';

import type { Court, Match, Tournament } from '@/api';
import { joinDetails } from '@/i18n';

export const CLOCK_INTERVAL_MS = 5000;

/** Lists the courts in use. With several facilities, each label names its facility. */
export function listCourts({ facilities }: Tournament): Court[] {
  return facilities.flatMap(({ name, courts }) =>
    courts.map(({ id, label }) => ({
      id,
      label: joinDetails(label, facilities.length > 1 && name),
    })),
  );
}

/** Returns how long a match that has not started is overdue, rounded down to whole minutes. */
export function computeDelayMs({ scheduledAt }: Match, now: number): number {
  const delayMinutes = Math.max(0, moment(now).diff(scheduledAt, 'minutes'));
  return moment.duration(delayMinutes, 'minutes').asMilliseconds();
}
