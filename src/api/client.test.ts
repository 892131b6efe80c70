import { buildErrorResponse } from '@dev/testing/fake-api';

import { createApiClient, REQUEST_TIMEOUT_MS, unwrap } from './client';
import { ApiError, NetworkError } from './errors';

type Fetch = Parameters<typeof createApiClient>[0]['fetch'];

function createClient(fetch: Fetch, token: string | null = 'token-1') {
  const handleUnauthorized = jest.fn();
  const api = createApiClient({
    baseUrl: 'http://api.test',
    fetch,
    getToken: () => token,
    handleUnauthorized,
  });
  return { api, handleUnauthorized };
}

afterEach(() => jest.useRealTimers());

test('sends the session token as a bearer header', async () => {
  const fetch = jest.fn<ReturnType<Fetch>, Parameters<Fetch>>(async () => new Response('{}'));

  await createClient(fetch).api.GET('/me');

  expect(fetch.mock.lastCall?.[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('returns the body of a success', async () => {
  const { api } = createClient(async () => new Response('{"id":"user-1"}'));

  await expect(unwrap(api.GET('/me'))).resolves.toEqual({ id: 'user-1' });
});

test('rejects with an ApiError that carries the code and fields', async () => {
  const fields = [{ name: 'email', code: 'invalid' as const }];
  const { api } = createClient(async () =>
    buildErrorResponse(422, 'validation_failed', { fields }),
  );

  const request = api.GET('/me');

  await expect(request).rejects.toBeInstanceOf(ApiError);
  await expect(request).rejects.toMatchObject({ status: 422, code: 'validation_failed', fields });
});

test.each([
  ['a captive portal’s 200', () => new Response('<html>Log in</html>')],
  ['an empty 200', () => new Response('')],
  ['a proxy’s 404', () => new Response('Not Found', { status: 404 })],
  ['a gateway’s own error code', () => new Response('{"code":"upstream"}', { status: 409 })],
])('treats %s as a network error', async (_description, createResponse) => {
  const { api } = createClient(async () => createResponse());

  await expect(api.GET('/me')).rejects.toBeInstanceOf(NetworkError);
});

test('aborts a request that is not answered in time', async () => {
  jest.useFakeTimers();
  const { api } = createClient(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  const request = api.GET('/me');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toBeInstanceOf(NetworkError);
});

test('reports the token that the server refused', async () => {
  const { api, handleUnauthorized } = createClient(async () =>
    buildErrorResponse(401, 'unauthorized'),
  );

  await expect(api.GET('/me')).rejects.toThrow();

  expect(handleUnauthorized).toHaveBeenCalledWith('token-1');
});

test('keeps the session when a proxy answers 401', async () => {
  const { api, handleUnauthorized } = createClient(
    async () => new Response('Denied', { status: 401 }),
  );

  await expect(api.GET('/me')).rejects.toThrow();

  expect(handleUnauthorized).not.toHaveBeenCalled();
});

test.each([
  ['a success', () => new Response('{"id":"user-1"}')],
  ['a 401', () => buildErrorResponse(401, 'unauthorized')],
])('drops %s that arrives after the session has changed', async (_description, createResponse) => {
  const getToken = jest.fn().mockReturnValueOnce('token-1').mockReturnValue('token-2');
  const api = createApiClient({
    baseUrl: 'http://api.test',
    fetch: async () => createResponse(),
    getToken,
    handleUnauthorized() {},
  });

  await expect(api.GET('/me')).rejects.toBeInstanceOf(NetworkError);
});
