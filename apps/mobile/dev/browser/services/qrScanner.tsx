import type { ReactElement } from 'react';
import QrCode from 'react-native-qrcode-svg';

import type { QrScanner, QrScannerViewProps } from '../../../src/services';
import { fetchFixtures } from '../../devApi';
import { useDevQuery } from '../../useDevQuery';

const FOREIGN_CODE = { url: 'https://menu.example/lunch', question: 'A code that is not a box' };
/** A camera reports the same code once per frame. */
const FRAME_COUNT = 20;

function BrowserQrScannerView({ onScan, onError }: QrScannerViewProps): ReactElement | null {
  const { data: fixtures } = useDevQuery(fetchFixtures);
  if (!fixtures) return null;

  function emitFrames(text: string): void {
    for (let index = 0; index < FRAME_COUNT; index += 1) onScan(text);
  }

  return (
    <div className="system-ui scanner" role="group" aria-label="Simulated camera">
      {[...fixtures.boxes, FOREIGN_CODE].map(({ url, question }) => (
        <button key={url} type="button" onClick={() => emitFrames(url)}>
          {question}
          <span aria-hidden>
            <QrCode value={url} size={64} />
            <small>Tap to scan</small>
          </span>
        </button>
      ))}
      <button type="button" onClick={onError}>
        Make the camera fail
      </button>
    </div>
  );
}

export const browserQrScanner: QrScanner = {
  requestPermission: async () => true,
  View: BrowserQrScannerView,
};
