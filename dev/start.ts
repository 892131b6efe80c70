import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const apiPort = process.env.PORT ?? '8080';
const bundlerPort = process.env.BUNDLER_PORT ?? '8081';
const previewPort = process.env.PREVIEW_PORT ?? '8082';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanAddress?.address ?? 'localhost';
}

/** Expo would otherwise contact its hosted service before it starts. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const host = process.env.LAN_ADDRESS ?? getLanAddress();
const apiUrl = `http://${host}:${apiPort}`;

console.log(`
  Browser preview  http://localhost:${previewPort}
  Phone            exp://${host}:${bundlerPort}
  API              ${apiUrl}
  Mail inbox       http://localhost:${apiPort}/dev/inbox

  The server prints the test logins when it is ready. Ctrl-C stops everything.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'go -C server run ./dev',
      env: { PORT: apiPort, PUBLIC_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start --port ${previewPort}`,
      cwd: 'dev/preview',
      env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}` },
    },
    {
      name: 'phone',
      command: `expo start --port ${bundlerPort}`,
      env: { ...EXPO_ENV, SIDEOUT_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      // Expo prints its QR code only when it is attached to the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
