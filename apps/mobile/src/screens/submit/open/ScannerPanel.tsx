import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Card,
  Column,
  ErrorText,
  Icon,
  Row,
  Text,
  TextButton,
  useAnnouncement,
} from '../../../components';
import { parseLink } from '../../../navigation/parseLink';
import { getServices } from '../../../services';
import { spacing, useColors } from '../../../theme';
import type { SubmitterRouteParams } from '../routes';
import { Viewfinder } from './Viewfinder';

const PANEL_HEIGHT = 296;
const QR_ICON_SIZE = 72;

type CameraError = 'denied' | 'failed';

const ERROR_TITLES: Record<CameraError, string> = {
  denied: 'Camera access is off',
  failed: 'The camera didn’t start',
};

interface ScannerPanelProps {
  onScanBox: (params: SubmitterRouteParams['Submit']) => void;
  /** Called when the user has to type the code instead. */
  onUnavailable: () => void;
}

export function ScannerPanel({ onScanBox, onUnavailable }: ScannerPanelProps): ReactElement {
  const colors = useColors();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'idle' | 'scanning' | CameraError>('idle');

  function handleCameraError(error: CameraError): void {
    setStatus(error);
    onUnavailable();
  }

  async function startScanning(): Promise<void> {
    Keyboard.dismiss();
    if (await getServices().qrScanner.requestPermission()) setStatus('scanning');
    else handleCameraError('denied');
  }

  if (status === 'denied' || status === 'failed') {
    return <CameraUnavailable error={status} onRetry={startScanning} />;
  }
  if (status === 'scanning' && isFocused) {
    return (
      <ActiveScanner
        onScanBox={(params) => {
          setStatus('idle');
          onScanBox(params);
        }}
        onError={() => handleCameraError('failed')}
        onStop={() => setStatus('idle')}
      />
    );
  }
  return (
    <Card aria-label="Scan a QR code" style={styles.panel} onPress={startScanning}>
      <Viewfinder>
        <QrCode size={QR_ICON_SIZE} color={colors.textSecondary} strokeWidth={1.5} />
      </Viewfinder>
      <Text variant="bodyStrong" color="tint">
        Scan a QR code
      </Text>
    </Card>
  );
}

interface ActiveScannerProps extends Pick<ScannerPanelProps, 'onScanBox'> {
  onError: () => void;
  onStop: () => void;
}

function ActiveScanner({ onScanBox, onError, onStop }: ActiveScannerProps): ReactElement {
  const { config, haptics, qrScanner } = getServices();
  const [hasScannedForeignCode, setHasScannedForeignCode] = useState(false);
  // The camera reports a code once per frame, faster than this component unmounts.
  const hasScannedBoxRef = useRef(false);

  function handleScan(text: string): void {
    if (hasScannedBoxRef.current) return;
    const link = parseLink(text, config.serverUrl);
    if (link?.kind !== 'box') {
      setHasScannedForeignCode(true);
      return;
    }
    hasScannedBoxRef.current = true;
    haptics.playSuccess();
    onScanBox({ slug: link.slug, channelToken: link.channelToken });
  }

  return (
    <Column gap="xs">
      <Card style={styles.panel}>
        <View style={StyleSheet.absoluteFill}>
          <qrScanner.View onScan={handleScan} onError={onError} />
        </View>
        <Viewfinder />
      </Card>
      <Row gap="lg" justify="space-between">
        {hasScannedForeignCode ? (
          <ErrorText message="That QR code isn’t a suggestion box, so we didn’t open it." />
        ) : (
          <Text variant="caption" color="textSecondary">
            Point the camera at the box’s QR code.
          </Text>
        )}
        <TextButton label="Stop" accessibilityLabel="Stop scanning" onPress={onStop} />
      </Row>
    </Column>
  );
}

interface CameraUnavailableProps {
  error: CameraError;
  onRetry: () => void;
}

function CameraUnavailable({ error, onRetry }: CameraUnavailableProps): ReactElement {
  useAnnouncement(ERROR_TITLES[error]);
  return (
    <Card style={styles.panel}>
      <Icon icon={CameraOff} size="xl" color="textSecondary" />
      <Column gap="xs">
        <Text variant="title" align="center">
          {ERROR_TITLES[error]}
        </Text>
        <Text color="textSecondary" align="center">
          Type the code printed under the QR code instead.
        </Text>
      </Column>
      <Row gap="xxl" justify="center" wrap>
        {error === 'denied' && (
          <TextButton label="Open settings" onPress={() => getServices().links.openAppSettings()} />
        )}
        <TextButton label="Try again" onPress={onRetry} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    minHeight: PANEL_HEIGHT,
    overflow: 'hidden',
  },
});
