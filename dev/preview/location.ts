import type { Coordinate, LocationAdapter, PermissionState } from '@/device';

const PERMISSION_STATES = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
} as const;

function getPosition(): Promise<Coordinate> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: 10_000 },
    ),
  );
}

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATES[state];
}

export const location: LocationAdapter = {
  getPermission,
  // A browser asks for permission when a position is first requested.
  requestPermission: () =>
    getPosition().then(
      () => 'granted',
      () => getPermission().then((state) => (state === 'granted' ? state : 'denied')),
    ),
  getPosition,
};
