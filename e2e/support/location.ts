import type { BrowserContextOptions } from '@playwright/test';

import type { Coordinate } from '@/device';

/** Options for `openDevice` that put the device at `position`, with location access granted. */
export function locateAt({ lat, lng }: Coordinate): BrowserContextOptions {
  return { geolocation: { latitude: lat, longitude: lng }, permissions: ['geolocation'] };
}
