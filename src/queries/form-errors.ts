import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { getErrorMessage, getFieldErrors } from '@/api';
import { translateFieldError } from '@/i18n';

/**
 * Shows a 422's errors on those of `fieldNames` that it names, and returns the names that got one.
 * When the result is empty, the caller shows `error` itself.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: readonly FieldPath<Values>[],
): FieldPath<Values>[] {
  const fieldErrors = getFieldErrors(error);
  return fieldNames.filter((fieldName) => {
    const fieldError = fieldErrors.find(({ name }) => name === fieldName);
    if (fieldError)
      setError(fieldName, { type: 'server', message: translateFieldError(fieldError) });
    return fieldError !== undefined;
  });
}

/** Like `applyFieldErrors`, and shows an error that names none of them as the form's root error. */
export function applyFormError<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: readonly FieldPath<Values>[],
) {
  if (applyFieldErrors(error, setError, fieldNames).length > 0) return;
  setError('root', { message: getErrorMessage(error) });
}

/** A react-hook-form `validate` rule that counts as the server does: code points after trimming. */
export function validateTextLength(minLength: number, maxLength: number) {
  return (text: string): string | true => {
    const { length } = [...text.trim()];
    if (length === 0 && minLength > 0) return translateFieldError({ code: 'required' });
    if (length < minLength) return translateFieldError({ code: 'too_short', limit: minLength });
    if (length > maxLength) return translateFieldError({ code: 'too_long', limit: maxLength });
    return true;
  };
}

export const validateName = validateTextLength(1, 60);
export const validateReason = validateTextLength(10, 500);
