import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { API_PORT } from './environment';

export interface Connection {
  /** Fails every API request and closes the socket. The preview itself still loads. */
  cut(): Promise<void>;
  restore(): Promise<void>;
}

const isApiUrl = (url: URL) => url.port === String(API_PORT);

/** Routes the API traffic of `context` through a switch. Call it before opening a page. */
export async function controlConnection(context: BrowserContext): Promise<Connection> {
  const openSockets = new Set<WebSocketRoute>();
  let isCut = false;

  await context.routeWebSocket(isApiUrl, (socket) => {
    if (isCut) return socket.close();
    openSockets.add(socket).add(socket.connectToServer());
  });

  return {
    async cut() {
      isCut = true;
      await context.route(isApiUrl, (route) => route.abort('internetdisconnected'));
      await Promise.all([...openSockets].map((socket) => socket.close()));
      openSockets.clear();
    },
    async restore() {
      isCut = false;
      await context.unroute(isApiUrl);
    },
  };
}

/** Leaves API requests under `pathPrefix` unanswered, for a loading state, until it is released. */
export async function holdRequests(page: Page, pathPrefix: string): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(
    (url) => isApiUrl(url) && url.pathname.startsWith(pathPrefix),
    (route) => released.then(() => route.fallback()),
  );
  return releaseRequests;
}
