export { ApiContext, SocketContext, useApi, useSocket } from './api-context';
export { computeBackoffMs } from './backoff';
export { createApiClient, unwrap, type ApiClient } from './client';
export {
  ApiError,
  getErrorMessage,
  getFieldErrors,
  hasErrorCode,
  isConflict,
  NetworkError,
} from './errors';
export {
  createSocketClient,
  type Room,
  type SocketClient,
  type SocketEvent,
} from './socket-client';
export type * from './types';
