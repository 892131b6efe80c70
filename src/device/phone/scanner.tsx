import { Camera, CameraView } from 'expo-camera';

import type { ScannerAdapter, ScannerViewProps } from '../adapters';
import { toPermissionState } from './permission';

function ScannerView({ onScan, style }: ScannerViewProps) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const scanner: ScannerAdapter = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  ScannerView,
};
