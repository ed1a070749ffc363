import type { ReactElement } from 'react';

import type { QrScanner, QrScannerViewProps } from '../../../src/services';
import { fetchFixtures } from '../../devApi';
import { useDevQuery } from '../../useDevQuery';

const FOREIGN_URL = 'https://menu.example/lunch';
/** A camera reports the same code once per frame. */
const FRAME_COUNT = 20;

function BrowserQrScannerView({ onScan, onError }: QrScannerViewProps): ReactElement {
  const { data: fixtures } = useDevQuery(fetchFixtures);

  function emitFrames(text: string): void {
    for (let index = 0; index < FRAME_COUNT; index += 1) onScan(text);
  }

  return (
    <div className="system-ui scanner" role="group" aria-label="Simulated camera">
      <p>Choose the QR code in front of the camera.</p>
      {fixtures?.boxes.map(({ slug, url, question }) => (
        <button key={slug} type="button" onClick={() => emitFrames(url)}>
          {question}
        </button>
      ))}
      <button type="button" onClick={() => emitFrames(FOREIGN_URL)}>
        A code that is not a box
      </button>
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
