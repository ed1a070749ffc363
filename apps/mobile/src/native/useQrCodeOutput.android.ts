import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerViewProps } from '../services';

// A new array would recreate the output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput({ onScan, onError }: QrScannerViewProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes[0]?.rawValue;
      if (text) onScan(text);
    },
    onError,
  });
}
