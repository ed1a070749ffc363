import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { BoxIllustration } from '../../brand/BoxIllustration';
import {
  AppBar,
  Banner,
  type ButtonProps,
  Card,
  EmptyState,
  ErrorState,
  Row,
  Screen,
  ScreenBody,
  SectionLabel,
  Text,
  TextButton,
} from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { type Draft, draftStore } from '../../store/submitter/drafts';
import { copyText } from '../common/copyText';
import { confirmDiscardDraft } from './confirmations';

interface UnavailableBoxViewProps {
  slug: string;
  error: ApiError;
  onRetry: () => void;
}

/** A closed, unknown or unreachable box. It shows nothing of the box, but does show the draft. */
export function UnavailableBoxView({
  slug,
  ...reasonProps
}: UnavailableBoxViewProps): ReactElement {
  const navigation = useRootNavigation();
  const draft = draftStore.useRecord(slug);
  return (
    <Screen>
      <AppBar divider onClose={navigation.goBack} />
      {draft && !draft.isDeliveryUnknown && (
        <Banner icon={PencilLine} title="Your text was not sent" description="It is saved below." />
      )}
      <ScreenBody>
        <UnavailableReason {...reasonProps} />
        {draft && <DraftCard draft={draft} />}
      </ScreenBody>
    </Screen>
  );
}

function UnavailableReason({
  error,
  onRetry,
}: Omit<UnavailableBoxViewProps, 'slug'>): ReactElement {
  const navigation = useRootNavigation();
  const myRepliesAction: ButtonProps = {
    label: 'My replies',
    variant: 'secondary',
    onPress: () => navigation.navigate('MyReplies', undefined, { pop: true }),
  };
  switch (error.code) {
    case 'box_closed':
      return (
        <EmptyState
          illustration={<BoxIllustration variant="closed" />}
          title={getErrorMessage(error)}
          description="If you already sent one, you can still read its replies."
          action={myRepliesAction}
        />
      );
    case 'not_found':
      return (
        <EmptyState
          illustration={<BoxIllustration variant="empty" />}
          title="We can’t find that box"
          description="Check the link or code with whoever shared it."
          action={myRepliesAction}
        />
      );
    default:
      return (
        <ErrorState
          title="We couldn’t open this box"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      );
  }
}

function DraftCard({ draft }: { draft: Draft }): ReactElement {
  return (
    <Card>
      <SectionLabel label="Your draft" note="Kept on this phone" />
      <Text selectable>{draft.body}</Text>
      <Row gap="xl" wrap>
        <TextButton label="Copy text" onPress={() => copyText(draft.body, 'Draft copied')} />
        <TextButton label="Discard draft" onPress={() => confirmDiscardDraft(draft)} />
      </Row>
    </Card>
  );
}
