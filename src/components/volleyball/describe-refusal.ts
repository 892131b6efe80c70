import { ApiError, getErrorMessage } from '@/api';
import { translate, translateFieldError } from '@/i18n';

import { formatBooking, getMatchName } from './match-labels';

/** Returns the message for a failed action, naming the match that stands in its way, if any. */
export function describeRefusal(error: Error): string {
  if (!(error instanceof ApiError)) return getErrorMessage(error);
  const { code, fields, body } = error;
  const namesMatch =
    code === 'schedule_clash' || code === 'dependent_match_started' || code === 'schedule_started';
  if (namesMatch && body.conflictingMatch) {
    return translate(`errors.conflicts.${code}`, {
      match: getMatchName(body.conflictingMatch),
      details: formatBooking(body.conflictingMatch),
    });
  }
  return fields[0] ? translateFieldError(fields[0]) : getErrorMessage(error);
}
