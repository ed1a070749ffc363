import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

import type { QrScannerViewProps } from '../services';

// A new array would recreate the output on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

/** Scans with the iOS system detector. Android uses useQrCodeOutput.android.ts. */
export function useQrCodeOutput({ onScan }: QrScannerViewProps): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onScan(text);
    },
  });
}
