import createClient, { type Client } from 'openapi-fetch';

import type { DeviceAdapters } from '@/device';

import { ApiError, isErrorBody, NetworkError } from './errors';
import type { paths } from './schema.gen';

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

/** Every method rejects with `ApiError` or `NetworkError` unless the request succeeded. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: DeviceAdapters['fetch'];
  getToken(): string | null;
  /** Receives the refused token. */
  handleUnauthorized(token: string): void;
}

interface BufferedResponse {
  status: number;
  text: string;
}

/** Reads the whole body within the timeout, since a weak connection can stall after the headers. */
async function fetchWithTimeout(
  fetch: DeviceAdapters['fetch'],
  request: Request,
): Promise<BufferedResponse> {
  const isUpload = request.method !== 'GET' && request.url.endsWith('/logo');
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    throw new NetworkError(`${request.method} request failed or timed out`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function toSuccessResponse({ status, text }: BufferedResponse): Response {
  if (status === 204) return new Response(null, { status });
  const body = parseJson(text);
  if (status < 300 && body !== undefined) return new Response(text, { status });
  if (isErrorBody(body)) throw new ApiError(status, body);
  throw new NetworkError(`Response with status ${status} did not come from the API`);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = options.getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    try {
      const response = await fetchWithTimeout(options.fetch, request);
      // The caller would store one user's data in the next user's cache.
      if (options.getToken() !== token) {
        throw new NetworkError('The session changed during the request');
      }
      return toSuccessResponse(response);
    } catch (error) {
      if (token && error instanceof ApiError && error.status === 401) {
        options.handleUnauthorized(token);
      }
      throw error;
    }
  }

  return createClient<paths>({ baseUrl: options.baseUrl, fetch: sendRequest });
}

/** Returns the body of a response that has one: `await unwrap(api.GET('/me'))`. */
export async function unwrap<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new NetworkError('Response has no body');
  return data;
}
