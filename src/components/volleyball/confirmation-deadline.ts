import moment from 'moment';

import type { MatchSnapshot } from '@/api';

const CONFIRMATION_HOURS = 24;

/** Returns when an awaiting result becomes final by itself, in epoch milliseconds. */
export function getConfirmationDeadline({ endedAt }: MatchSnapshot): number {
  return moment(endedAt).add(CONFIRMATION_HOURS, 'hours').valueOf();
}
