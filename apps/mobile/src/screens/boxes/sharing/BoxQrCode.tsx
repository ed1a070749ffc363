import { create as createQrCode } from 'qrcode';
import { type ReactElement, useMemo } from 'react';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { lightPalette } from '../../../theme';
import { getChannelUrl, type LinkedBox } from './boxLinks';

/** The blank margin that the QR code standard requires on each side. */
const QUIET_ZONE_MODULE_COUNT = 4;

interface BoxQrCodeProps {
  box: LinkedBox;
  /** Includes the quiet zone. */
  size: number;
  getRef?: (svg: Svg | null) => void;
}

/** Dark on light in every theme, because some scanners cannot read an inverted code. */
export function BoxQrCode({ box, size, getRef }: BoxQrCodeProps): ReactElement {
  const url = getChannelUrl(box, 'qr_code');
  const moduleCount = useMemo(() => createQrCode(url).modules.size, [url]);
  return (
    <QRCode
      value={url}
      size={size}
      quietZone={(size / moduleCount) * QUIET_ZONE_MODULE_COUNT}
      color={lightPalette.text}
      backgroundColor={lightPalette.background}
      getRef={getRef}
    />
  );
}
