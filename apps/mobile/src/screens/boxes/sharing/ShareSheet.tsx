import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactElement, type RefObject, useRef } from 'react';
import { Pressable, View } from 'react-native';

import {
  Button,
  Icon,
  Row,
  Sheet,
  type SheetHandle,
  Text,
  useFontScale,
} from '../../../components';
import type { ShareTarget } from '../../../services';
import { createStyles, opacities, radius, spacing } from '../../../theme';
import { reportShareFailure } from '../../common/reportShareFailure';
import type { LinkedBox } from './boxLinks';
import { QrCodeRasterizer, type QrCodeRasterizerHandle } from './QrCodeRasterizer';
import { copyBoxLink, shareBoxLink, shareQrCodeImage } from './shareBox';

const MIN_OPTION_WIDTH = 60;

interface ShareSheetProps {
  ref: RefObject<SheetHandle | null>;
  box: LinkedBox;
}

export function ShareSheet({ ref, box }: ShareSheetProps): ReactElement {
  const rasterizerRef = useRef<QrCodeRasterizerHandle>(null);

  async function shareLink(target: ShareTarget): Promise<void> {
    await ref.current?.close();
    await shareBoxLink(box, target).catch(reportShareFailure);
  }

  async function copyLink(): Promise<void> {
    copyBoxLink(box);
    await ref.current?.close();
  }

  async function shareImage(): Promise<void> {
    await ref.current?.close();
    await rasterizerRef.current
      ?.renderPng()
      .then((base64) => shareQrCodeImage(box, base64))
      .catch(reportShareFailure);
  }

  return (
    <>
      <Sheet
        ref={ref}
        title="Share this box"
        footer={
          <Button
            variant="secondary"
            icon={QrCode}
            label="Share QR code image"
            onPress={shareImage}
          />
        }
      >
        <Text variant="small" color="textSecondary">
          Each way of sharing has its own link, so you can see which one works.
        </Text>
        <Row gap="sm" align="flex-start" wrap>
          <ShareOption
            icon={MessageCircle}
            label="WhatsApp"
            onPress={() => shareLink('whatsapp')}
          />
          <ShareOption icon={Mail} label="Email" onPress={() => shareLink('email')} />
          <ShareOption icon={Copy} label="Copy link" onPress={copyLink} />
          <ShareOption icon={Ellipsis} label="More" onPress={() => shareLink('system')} />
        </Row>
      </Sheet>
      <QrCodeRasterizer ref={rasterizerRef} box={box} />
    </>
  );
}

interface ShareOptionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function ShareOption({ icon, label, onPress }: ShareOptionProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_OPTION_WIDTH * useFontScale();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.option, { flexBasis }, pressed && styles.pressed]}
    >
      <View style={styles.iconTile}>
        <Icon icon={icon} size="lg" color="tint" />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  option: { flexGrow: 1, gap: spacing.sm },
  pressed: { opacity: opacities.pressed },
  iconTile: {
    alignItems: 'center',
    paddingVertical: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
