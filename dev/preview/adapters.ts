import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Connectivity, DeviceAdapters, OpenSocket, SecureStorage } from '@/device';
import { clipboard } from '@/device/phone/clipboard';
import { attachSocketHandlers } from '@/device/phone/socket';

import { location } from './location';
import { map } from './map';
import { pickImage } from './pick-image';
import { scanner } from './scanner';
import { sharing } from './sharing';
import { API_BASE_URL_KEY, SECURE_STORAGE_PREFIX } from './storage-keys';

const secureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(SECURE_STORAGE_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_STORAGE_PREFIX + key),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    reportState();
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

/** A browser cannot set handshake headers, so the dev server also reads the token from the URL. */
const openSocket: OpenSocket = (url, token, handlers) =>
  attachSocketHandlers(new WebSocket(`${url}?token=${encodeURIComponent(token)}`), handlers);

function getApiBaseUrl(): string {
  const apiBaseUrl = localStorage.getItem(API_BASE_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL is not set: start with `npm run dev`');
  return apiBaseUrl;
}

export function createPreviewAdapters(): DeviceAdapters {
  return {
    apiBaseUrl: getApiBaseUrl(),
    fetch: (request, init) => fetch(request, init),
    openSocket,
    connectivity,
    storage: AsyncStorage,
    secureStorage,
    playHaptic() {},
    keepAwake: { activate() {}, deactivate() {} },
    location,
    map,
    scanner,
    sharing,
    clipboard,
    pickImage,
    async openSettings() {},
  };
}
