import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Icon, Row, Text } from '../../components';
import { formatQuantity } from '../../format/numbers';
import { useIsOffline } from '../../store/connectivity';
import { usePendingWriteCount } from '../../store/writeQueue';
import { createStyles, spacing } from '../../theme';

interface OfflineBannerProps {
  /** Replaces the default text, which describes the owner's cache and write queue. */
  description?: string;
}

function describeWriteQueue(pendingWriteCount: number): string {
  if (pendingWriteCount === 0) return 'Showing what is saved on this phone';
  return `${formatQuantity(pendingWriteCount, 'change')} will send when you reconnect`;
}

/** Renders nothing while online. Put it first in a `Screen`. */
export function OfflineBanner({ description }: OfflineBannerProps): ReactElement | null {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const pendingWriteCount = usePendingWriteCount();
  if (!isOffline) return null;
  return (
    <Row accessible role="status" aria-live="polite" gap="sm" style={styles.banner}>
      <Row gap="sm">
        <Icon icon={WifiOff} size="sm" color="warning" />
        <Text variant="captionStrong">Offline</Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {description ?? describeWriteQueue(pendingWriteCount)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfacePressed,
  },
}));
