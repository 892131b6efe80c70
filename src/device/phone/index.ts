import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { DeviceAdapters } from '../adapters';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { playHaptic } from './haptics';
import { keepAwake } from './keep-awake';
import { location } from './location';
import { map } from './map';
import { pickImage } from './pick-image';
import { scanner } from './scanner';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { openSocket } from './socket';

function getApiBaseUrl(): string {
  const apiBaseUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof apiBaseUrl !== 'string') {
    throw new Error('extra.apiBaseUrl is missing: set SIDEOUT_API_URL when building the app');
  }
  return apiBaseUrl;
}

export function createPhoneAdapters(): DeviceAdapters {
  const apiBaseUrl = getApiBaseUrl();
  return {
    apiBaseUrl,
    fetch: (request, init) => fetch(request, init),
    openSocket,
    connectivity: createConnectivity(apiBaseUrl),
    storage: AsyncStorage,
    secureStorage,
    playHaptic,
    keepAwake,
    location,
    map,
    scanner,
    sharing,
    clipboard,
    pickImage,
    openSettings: () => Linking.openSettings(),
  };
}
