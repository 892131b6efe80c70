import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { PREVIEW_PORT } from './environment';
import { EXPORT_DIRECTORY } from './preview-export';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
};

/** Any path that is not a file is one of the app's routes, which index.html serves. */
function resolveFilePath(requestUrl: string): string {
  const filePath = path.join(EXPORT_DIRECTORY, new URL(requestUrl, 'http://localhost').pathname);
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile();
  return isFile ? filePath : path.join(EXPORT_DIRECTORY, 'index.html');
}

/** Serves the exported preview and returns a function that stops serving it. */
export async function startPreviewServer(): Promise<() => void> {
  const server = createServer((request, response) => {
    const filePath = resolveFilePath(request.url ?? '/');
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.setHeader('Content-Type', contentType));
  });
  await once(server.listen(PREVIEW_PORT, 'localhost'), 'listening');
  return () => {
    server.close();
    server.closeAllConnections();
  };
}
