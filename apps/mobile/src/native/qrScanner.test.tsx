import { render, renderHook, screen } from '@testing-library/react-native';
import { useObjectOutput, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { qrScanner } from './qrScanner';
import { useQrCodeOutput as useAndroidQrCodeOutput } from './useQrCodeOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const BOX_URL = 'https://unsaid.example/b/team';
const callbacks = { onScan: jest.fn(), onError: jest.fn() };

beforeEach(() => jest.clearAllMocks());

test('does not request a permission that is already granted', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'authorized' });

  await expect(qrScanner.requestPermission()).resolves.toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('resolves to false when the user denies the permission', async () => {
  Object.assign(VisionCamera, { cameraPermissionStatus: 'not-determined' });
  jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

  await expect(qrScanner.requestPermission()).resolves.toBe(false);
});

test('reports only frames with a decoded QR code on iOS', () => {
  render(<qrScanner.View {...callbacks} />);
  const [{ onObjectsScanned }] = (useObjectOutput as jest.Mock).mock.lastCall;

  onObjectsScanned([]);
  onObjectsScanned([{ value: undefined }]);
  onObjectsScanned([{ value: BOX_URL }]);

  expect(callbacks.onScan.mock.calls).toEqual([[BOX_URL]]);
});

test('reports only frames with a decoded QR code on Android', () => {
  renderHook(() => useAndroidQrCodeOutput(callbacks));
  const [{ onBarcodeScanned }] = (useBarcodeScannerOutput as jest.Mock).mock.lastCall;

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: BOX_URL }]);

  expect(callbacks.onScan.mock.calls).toEqual([[BOX_URL]]);
});

test('reports a camera failure', () => {
  render(<qrScanner.View {...callbacks} />);

  screen.root.props.onError(new Error('The camera is in use.'));

  expect(callbacks.onError).toHaveBeenCalled();
});
