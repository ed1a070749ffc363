import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BoxIllustration } from '../../brand/BoxIllustration';
import {
  Banner,
  Button,
  Card,
  Column,
  ErrorText,
  Footer,
  Icon,
  Row,
  Screen,
  ScreenBody,
  Text,
  useAnnouncement,
} from '../../components';
import { formatUrl } from '../../format/urls';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { getServices } from '../../services';
import { formatReplyToken } from '../../store/submitter/replyToken';
import type { Delivery } from '../../store/submitter/submission';
import { brandPalette } from '../../theme';
import { confirmForgetThread } from './confirmations';
import { useOnThreadForgotten } from './useOnThreadForgotten';

const TITLE = 'It’s in the box.';
/** The illustration's width as a fraction of the window's height, so that it fits short phones. */
const ILLUSTRATION_SCALE = 0.14;
/** Wraps the reply token after its third group. */
const MAX_CODE_WIDTH = 310;

export function ReplyCodeView({ delivery }: { delivery: Delivery }): ReactElement {
  const { height } = useWindowDimensions();
  const serverHost = formatUrl(getServices().config.serverUrl);
  const isEarlierVersion = delivery.hasUnsentEdits || delivery.hasRemovedName;
  useAnnouncement(TITLE);
  return (
    <Screen palette={brandPalette}>
      {isEarlierVersion && <EarlierVersionBanner {...delivery} />}
      <ScreenBody footer={<ReplyCodeActions replyToken={delivery.replyToken} />}>
        <Column gap="lg" justify="center" style={styles.content}>
          {!isEarlierVersion && (
            <Column align="center">
              <BoxIllustration variant="dropping" width={Math.round(height * ILLUSTRATION_SCALE)} />
            </Column>
          )}
          <Column gap="sm">
            <Text role="heading" variant="headline" align="center">
              {TITLE}
            </Text>
            <Text color="textSecondary" align="center">
              Use this code to read replies and follow up. It is shown once and cannot be recovered.
            </Text>
          </Column>
          <ReplyCodeCard {...delivery} />
          <Text variant="caption" color="textSecondary" align="center">
            Changing phones? Keep a copy.{'\n'}It also works at {serverHost}/replies
          </Text>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

function EarlierVersionBanner({ replyToken, hasRemovedName }: Delivery): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Banner
      icon={PencilLine}
      title="Your first version arrived"
      description={
        hasRemovedName
          ? 'It has your name on it. You can withdraw it.'
          : 'You can send your edits as a follow-up.'
      }
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('SubmitterThread', { replyToken }),
      }}
    />
  );
}

function ReplyCodeCard({ replyToken, isSaved }: Delivery): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="label" color="textSecondary">
        Your reply code
      </Text>
      <Text selectable variant="code" color="tint" align="center" style={styles.code}>
        {formatReplyToken(replyToken)}
      </Text>
      {isSaved ? (
        <Row gap="sm">
          <Icon icon={Check} size="sm" color="success" />
          <Text variant="caption" color="textSecondary">
            Saved in My replies on this phone
          </Text>
        </Row>
      ) : (
        <ErrorText message="We couldn’t save it on this phone. Copy it now." align="center" />
      )}
    </Card>
  );
}

function ReplyCodeActions({ replyToken }: { replyToken: string }): ReactElement {
  const navigation = useRootNavigation();
  const [isCopied, setIsCopied] = useState(false);
  useOnThreadForgotten(replyToken, navigation.popToTop);

  // The button confirms the copy, because a toast would cover this footer.
  function copyReplyToken(): void {
    getServices().clipboard.writeText(formatReplyToken(replyToken));
    setIsCopied(true);
  }

  return (
    <Footer divider>
      <Row gap="md">
        <Button
          fill
          label={isCopied ? 'Copied' : 'Copy code'}
          variant="secondary"
          icon={isCopied ? Check : Copy}
          onPress={copyReplyToken}
        />
        <Button fill label="Done" onPress={navigation.popToTop} />
      </Row>
      <Button
        label="Forget on this phone"
        variant="text"
        onPress={() => confirmForgetThread(replyToken)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  card: { alignItems: 'center' },
  code: { maxWidth: MAX_CODE_WIDTH },
});
