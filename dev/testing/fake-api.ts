import type { ErrorBody, ErrorCode } from '@/api';
import type { paths } from '@/api/schema.gen';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';
type Path = keyof paths;

export interface RecordedRequest {
  pathname: string;
  query: Record<string, string>;
  authorization: string | null;
  body: unknown;
}

/** A JSON body, undefined for a 204, or a `Response`, such as one from `buildErrorResponse`. */
type Reply = object | undefined;
type Handler = (request: RecordedRequest) => Reply | Promise<Reply>;

interface Route {
  method: Method;
  pattern: RegExp;
  reply: Reply | Handler;
}

export type FakeApi = ReturnType<typeof createFakeApi>;

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<ErrorBody> = {},
) {
  return new Response(JSON.stringify({ code, message: code, ...details }), { status });
}

const toPattern = (path: Path) => new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`);

function toResponse(reply: Reply): Response {
  if (reply instanceof Response) return reply.clone();
  return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const url = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    pathname: url.pathname,
    query: Object.fromEntries(url.searchParams),
    authorization: request.headers.get('Authorization'),
    body: isJson ? await request.json() : undefined,
  };
}

/** Answers the real API client's requests. A request with no reply fails like a lost connection. */
export function createFakeApi() {
  const routes: Route[] = [];
  const requests: { method: string; request: RecordedRequest }[] = [];

  const fakeApi = {
    isReachable: true,

    /** Sets the reply to an operation, replacing any earlier one. */
    on(method: Method, path: Path, reply?: Handler | Reply) {
      routes.unshift({ method, pattern: toPattern(path), reply });
      return fakeApi;
    },

    getRequests(method: Method, path: Path): RecordedRequest[] {
      return requests
        .filter((entry) => entry.method === method && toPattern(path).test(entry.request.pathname))
        .map((entry) => entry.request);
    },

    async fetch(fetchRequest: Request): Promise<Response> {
      if (!fakeApi.isReachable) throw new TypeError('The fake API is unreachable');
      const { method } = fetchRequest;
      const request = await recordRequest(fetchRequest);
      requests.push({ method, request });
      const route = routes.find(
        (candidate) => candidate.method === method && candidate.pattern.test(request.pathname),
      );
      if (!route) throw new TypeError(`The fake API has no reply to ${method} ${request.pathname}`);
      const { reply } = route;
      return toResponse(typeof reply === 'function' ? await reply(request) : reply);
    },
  };
  return fakeApi;
}
