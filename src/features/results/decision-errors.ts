import type { UseFormSetError } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/api';
import { getMatchName } from '@/components/volleyball';
import { applyFieldErrors } from '@/queries/form-errors';

/** Shows a refused decision on the reason field, or else as the form's root error. */
export function showDecisionError(error: unknown, setError: UseFormSetError<{ reason: string }>) {
  if (applyFieldErrors(error, setError, ['reason']).length > 0) return;
  const conflictingMatch = error instanceof ApiError ? error.body.conflictingMatch : undefined;
  const conflictName = conflictingMatch ? ` (${getMatchName(conflictingMatch)})` : '';
  setError('root', { message: getErrorMessage(error) + conflictName });
}
