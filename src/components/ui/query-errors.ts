import { translate } from '@/i18n';

export const isNetworkError = (error: unknown) =>
  error instanceof Error && error.name === 'NetworkError';
export const isNotFoundError = (error: unknown) =>
  error instanceof Error && 'status' in error && error.status === 404;
export const getErrorMessage = (error: unknown) =>
  translate(isNetworkError(error) ? 'errors.network' : 'errors.unknown');
