import { getErrorMessage, hasErrorCode } from '@/api';
import { formatDuration, translate } from '@/i18n';

/** Like `getErrorMessage`, and says how long a lockout or rate limit lasts. */
export function getSignInErrorMessage(error: unknown): string {
  if (!hasErrorCode(error, 'sign_in_locked', 'rate_limited') || !error.body.retryAfterSeconds) {
    return getErrorMessage(error);
  }
  const minutes = Math.ceil(error.body.retryAfterSeconds / 60);
  return translate(error.code === 'sign_in_locked' ? 'signIn.locked' : 'signIn.rateLimited', {
    duration: formatDuration(minutes * 60_000),
  });
}
