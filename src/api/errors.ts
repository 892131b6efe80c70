import { translate } from '@/i18n';
import { errorsStrings } from '@/i18n/en/errors';

import type { ErrorBody, ErrorCode, FieldError } from './types';

/** A refusal by our server: the response carried one of our error codes. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: FieldError[];
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.body = body;
  }
}

/** No answer from our server: no connection, a timeout, or a response from a proxy or portal. */
export class NetworkError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'NetworkError';
  }
}

export function isErrorBody(body: unknown): body is ErrorBody {
  if (typeof body !== 'object' || body === null || !('code' in body)) return false;
  return typeof body.code === 'string' && Object.hasOwn(errorsStrings.codes, body.code);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns the fields that a 422 names, and none for any other thrown value. */
export function getFieldErrors(error: unknown): FieldError[] {
  return error instanceof ApiError ? error.fields : [];
}

/** True for a 409, which means that the screen shows outdated data. */
export function isConflict(error: unknown): boolean {
  return error instanceof ApiError && error.status === 409;
}

/** Returns the sentence to show a user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return translate(`errors.codes.${error.code}`);
  return translate(error instanceof NetworkError ? 'errors.network' : 'errors.unknown');
}
