import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef } from 'react';

import { BoxIllustration } from '../../../brand/BoxIllustration';
import {
  AppBar,
  EmptyState,
  IconButton,
  type MenuItem,
  MenuSheet,
  Screen,
  ScreenBody,
  type SheetHandle,
} from '../../../components';
import type { StackScreenProps } from '../../../navigation/routes';
import { savedReplyStore } from '../../../store/submitter/savedReplies';
import { OfflineBanner } from '../../common/OfflineBanner';
import { confirmForgetThread, confirmWithdrawSuggestion } from '../confirmations';
import { useOnThreadForgotten } from '../useOnThreadForgotten';
import { SubmitterConversation } from './SubmitterConversation';

function getMenuItems(replyToken: string): MenuItem[] {
  return [
    {
      title: 'Forget on this phone',
      description: 'It stays in the box, but leaves My replies',
      icon: Eraser,
      onSelect: () => confirmForgetThread(replyToken),
    },
    {
      title: 'Withdraw suggestion',
      description: 'Deletes it for you and for the owner',
      icon: Trash,
      destructive: true,
      onSelect: () => confirmWithdrawSuggestion(replyToken),
    },
  ];
}

export function SubmitterThreadScreen({
  navigation,
  route,
}: StackScreenProps<'SubmitterThread'>): ReactElement {
  const { replyToken } = route.params;
  const savedReply = savedReplyStore.useRecord(replyToken);
  const menuRef = useRef<SheetHandle>(null);
  const isActive = savedReply !== undefined && !savedReply.isDeleted;
  useOnThreadForgotten(replyToken, navigation.goBack);

  return (
    <Screen>
      <OfflineBanner description="New replies show when you reconnect" />
      <AppBar
        title="Your suggestion"
        onBack={navigation.goBack}
        iconButtons={
          isActive && (
            <IconButton icon={Ellipsis} label="More" onPress={() => menuRef.current?.open()} />
          )
        }
      />
      {isActive && <SubmitterConversation savedReply={savedReply} />}
      {savedReply?.isDeleted && <DeletedThread replyToken={replyToken} />}
      <MenuSheet ref={menuRef} title="Your suggestion" items={getMenuItems(replyToken)} />
    </Screen>
  );
}

function DeletedThread({ replyToken }: { replyToken: string }): ReactElement {
  return (
    <ScreenBody padded={false}>
      <EmptyState
        illustration={<BoxIllustration variant="empty" />}
        title="This suggestion was deleted"
        description="It was withdrawn, or the owner deleted it or its box. The conversation went with it."
        action={{
          label: 'Forget on this phone',
          variant: 'secondary',
          onPress: () => confirmForgetThread(replyToken),
        }}
      />
    </ScreenBody>
  );
}
