import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Column, IconButton, ProgressBar, Row, Text } from '../../../components';
import { deleteChannel, type OwnerChannel } from '../../../store/boxes';
import { requestConfirmation } from '../../../store/confirmation';
import { createStyles, spacing } from '../../../theme';
import { copyText } from '../../common/copyText';
import { describeChannelCounts } from './channelCounts';

interface ChannelRowProps {
  boxId: string;
  channel: OwnerChannel;
  /** The count at which the bar is full. */
  maxOpenCount: number;
}

export function ChannelRow({ boxId, channel, maxOpenCount }: ChannelRowProps): ReactElement {
  const { label, url, openCount } = channel;
  const styles = useStyles();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove “${label}”?`,
      message: 'Its counts are deleted. Links that you already shared still open the box.',
      confirmLabel: 'Remove channel',
      destructive: true,
    });
    if (isConfirmed) deleteChannel(boxId, channel.id);
  }

  return (
    <Column gap="sm" style={styles.row}>
      <Row style={styles.heading}>
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textSecondary">
            {describeChannelCounts(channel)}
          </Text>
        </Column>
        {channel.kind === 'custom' && (
          <IconButton
            icon={Trash}
            size="md"
            color="textSecondary"
            label={`Remove ${label}`}
            onPress={confirmRemoval}
          />
        )}
        {url !== null && (
          <IconButton
            icon={Copy}
            size="md"
            color="tint"
            label={`Copy the link for ${label}`}
            onPress={() => copyText(url, `Link for ${label} copied`)}
          />
        )}
      </Row>
      <ProgressBar label={`Opens from ${label}`} fraction={openCount / Math.max(maxOpenCount, 1)} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  // Aligns the last icon's glyph, not its touch target, with the screen margin.
  heading: { marginRight: -spacing.md },
}));
