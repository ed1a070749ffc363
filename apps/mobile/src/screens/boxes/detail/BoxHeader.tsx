import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { BoxIllustration } from '../../../brand/BoxIllustration';
import { Button, Column, Row, StatusLabel, type StatusLabelProps, Text } from '../../../components';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useHasFeature } from '../../../store/account';
import type { OwnerBox } from '../../../store/boxes';
import { createStyles, opacities, spacing } from '../../../theme';
import { reportShareFailure } from '../../common/reportShareFailure';
import { useAsyncAction } from '../../common/useAsyncAction';
import { BOX_STATE_LABELS, UNSENT_BOX_LABEL } from '../boxStates';
import { BoxLink } from '../sharing/BoxLink';
import { hasLink, type LinkedBox } from '../sharing/boxLinks';
import { BoxQrCode } from '../sharing/BoxQrCode';
import { sharePoster } from '../sharing/shareBox';
import { useSetBoxStatus } from './useSetBoxStatus';

const QR_CODE_SIZE = 184;

interface BoxHeaderProps {
  box: OwnerBox;
  onShare: () => void;
}

export function BoxHeader({ box, onShare }: BoxHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.header}>
      <Text role="heading" variant="title" align="center">
        {box.question}
      </Text>
      <HeaderContent box={box} onShare={onShare} />
    </Column>
  );
}

function HeaderContent({ box, onShare }: BoxHeaderProps): ReactElement {
  const setBoxStatus = useSetBoxStatus(box.id);
  if (box.status === 'draft') {
    return (
      <>
        <LinkPlaceholder
          {...BOX_STATE_LABELS.draft}
          message="Only you can see this box. Publish it to get its link and QR code."
        />
        <Button label="Publish" onPress={() => setBoxStatus('active')} />
      </>
    );
  }
  if (!hasLink(box)) {
    return (
      <LinkPlaceholder
        {...UNSENT_BOX_LABEL}
        message="Saved on this phone. Its link and QR code come when you reconnect."
      />
    );
  }
  return <SharingControls box={box} onShare={onShare} />;
}

function LinkPlaceholder({
  message,
  ...labelProps
}: StatusLabelProps & { message: string }): ReactElement {
  return (
    <Column gap="lg" align="center">
      <BoxIllustration variant="empty" />
      <Column gap="sm" align="center">
        <StatusLabel {...labelProps} />
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}

function SharingControls({ box, onShare }: BoxHeaderProps & { box: LinkedBox }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const whiteLabel = useHasFeature('white_label');
  const posterAction = useAsyncAction(() => sharePoster(box, whiteLabel).catch(reportShareFailure));
  return (
    <>
      <Pressable
        role="button"
        aria-label="Show the QR code full screen"
        onPress={() => navigation.navigate('BoxQrCode', { boxId: box.id })}
        style={({ pressed }) => [styles.qrCode, pressed && styles.pressed]}
      >
        <BoxQrCode box={box} size={QR_CODE_SIZE} />
      </Pressable>
      <BoxLink box={box} />
      <Row gap="md">
        <Button
          fill
          variant="secondary"
          icon={Printer}
          label="Poster"
          busy={posterAction.isBusy}
          onPress={posterAction.run}
        />
        <Button fill icon={Share2} label="Share" onPress={onShare} />
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    padding: spacing.screenMargin,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
  qrCode: { alignSelf: 'center' },
  pressed: { opacity: opacities.pressed },
}));
