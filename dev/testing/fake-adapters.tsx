import { Pressable, View } from 'react-native';

import type { DeviceAdapters, MapViewProps, PermissionAdapter, ScannerViewProps } from '@/device';

import { createFakeApi } from './fake-api';
import { createFakeSocket } from './fake-socket';
import { createMemoryStorage } from './memory-storage';

export const FAKE_POSITION = { lat: 44.06, lng: 12.57 };

export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createGrantedPermission(): PermissionAdapter {
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
  };
}

function MapView({ markers, onMarkerPress }: MapViewProps) {
  return (
    <View testID="map">
      {markers.map(({ id, accessibilityLabel, content }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        >
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Scan with `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
function ScannerView({ style }: ScannerViewProps) {
  return <View testID="scanner" style={style} />;
}

/** Returns adapters whose actions are Jest mocks and whose permissions are granted. */
export function createFakeAdapters(overrides: Partial<DeviceAdapters> = {}): DeviceAdapters {
  return {
    apiBaseUrl: 'http://api.test',
    fetch: createFakeApi().fetch,
    openSocket: createFakeSocket().openSocket,
    connectivity: createFakeConnectivity(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    playHaptic: jest.fn(),
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    location: { ...createGrantedPermission(), getPosition: jest.fn(async () => FAKE_POSITION) },
    map: { isAvailable: true, MapView },
    scanner: { ...createGrantedPermission(), ScannerView },
    sharing: { shareLink: jest.fn(async () => {}), shareImage: jest.fn(async () => {}) },
    clipboard: { copyText: jest.fn(async () => {}), readText: jest.fn(async () => '') },
    pickImage: jest.fn(async () => null),
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
