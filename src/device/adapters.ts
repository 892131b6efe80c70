import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface Connectivity {
  /** Reports the current state and every change. It is a hint: a request can fail while online. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

export interface SocketConnection {
  send(data: string): void;
  close(): void;
}

export type OpenSocket = (url: string, token: string, handlers: SocketHandlers) => SocketConnection;

export type HapticPattern = 'point' | 'undo' | 'setPoint' | 'selection' | 'success' | 'error';

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Rejects when location services are off or no position is available. */
  getPosition(): Promise<Coordinate>;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  accessibilityLabel: string;
  /** Draws the marker above the others. */
  isSelected?: boolean;
  /** Drawn centred on `coordinate`. It takes no touches: use `onMarkerPress`. */
  content: ReactNode;
}

export interface MapViewProps {
  center: Coordinate;
  radiusKm: number;
  markers: MapMarker[];
  onMarkerPress?(markerId: string): void;
  onPress?(coordinate: Coordinate): void;
  style?: StyleProp<ViewStyle>;
}

export interface MapAdapter {
  /** False on Android without a Google Maps key, where rendering `MapView` would crash. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
}

export interface ScannerViewProps {
  /** Called repeatedly while a QR code is in view. */
  onScan(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface ScannerAdapter extends PermissionAdapter {
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface SharingAdapter {
  shareLink(link: { message: string; url: string }): Promise<void>;
  shareImage(image: { fileName: string; pngBase64: string }): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceAdapters {
  apiBaseUrl: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  openSocket: OpenSocket;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  playHaptic(pattern: HapticPattern): void;
  keepAwake: KeepAwake;
  location: LocationAdapter;
  map: MapAdapter;
  scanner: ScannerAdapter;
  sharing: SharingAdapter;
  clipboard: ClipboardAdapter;
  /** Resolves to a file that `FormData` accepts, or null when the user cancels. */
  pickImage(): Promise<Blob | null>;
  openSettings(): Promise<void>;
}
