import * as Location from 'expo-location';

import type { LocationAdapter } from '../adapters';
import { toPermissionState } from './permission';

const MAX_POSITION_AGE_MS = 5 * 60_000;
const POSITION_TIMEOUT_MS = 12_000;

/** expo-location has no timeout, and can wait indefinitely for a fix inside a sports hall. */
function requestCurrentPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Discover asks on every return to the foreground, which closing Android's dialog also is.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: LocationAdapter = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await requestCurrentPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
