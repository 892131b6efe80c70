import type { BrowserContext } from '@playwright/test';

/** Chromium logs every failed request, including the refusals and outages that tests cause. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket (connection to|is already in CLOS))/;

function isOutsideHost(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && hostname !== 'localhost';
}

/** Appends console errors, uncaught exceptions, 500s and outside requests to `problems`. */
export function recordProblems(context: BrowserContext, problems: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on('request', (request) => {
    if (isOutsideHost(request.url())) problems.push(`Outside request: ${request.url()}`);
  });
  context.on('response', (response) => {
    if (response.status() === 500) problems.push(`Server error: ${response.url()}`);
  });
}
