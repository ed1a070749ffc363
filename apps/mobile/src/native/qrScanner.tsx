import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import type { QrScanner, QrScannerViewProps } from '../services';
import { useQrCodeOutput } from './useQrCodeOutput';

function QrScannerView({ onScan, onError }: QrScannerViewProps): ReactElement {
  const output = useQrCodeOutput({ onScan, onError });
  return (
    <Camera
      isActive
      device="back"
      outputs={[output]}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}

export const qrScanner: QrScanner = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission(),
  View: QrScannerView,
};
