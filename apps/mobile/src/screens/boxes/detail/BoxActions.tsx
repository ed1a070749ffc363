import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Badge, ListRow, ToggleRow } from '../../../components';
import { formatCappedCount } from '../../../format/numbers';
import { openInbox } from '../../../navigation/openInbox';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { deleteBox, type OwnerBox } from '../../../store/boxes';
import { requestConfirmation } from '../../../store/confirmation';
import { showToast } from '../../../store/toast';
import { hasLink } from '../sharing/boxLinks';
import {
  describeBlockedWords,
  describeChannels,
  describeDeletion,
  describeState,
} from './boxSummaries';
import { useSetBoxStatus } from './useSetBoxStatus';

export function BoxActions({ box }: { box: OwnerBox }): ReactElement {
  const { id: boxId, unreadCount } = box;
  const navigation = useRootNavigation();
  const setBoxStatus = useSetBoxStatus(boxId);
  const isPublished = box.status !== 'draft';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this box?',
      message: describeDeletion(box),
      confirmLabel: 'Delete box',
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    showToast({ message: 'Box deleted' });
    deleteBox(boxId);
  }

  return (
    <>
      {isPublished && (
        <>
          <ToggleRow
            title="Accepting suggestions"
            description={describeState(box)}
            value={box.status === 'active'}
            onChange={(isOn) => setBoxStatus(isOn ? 'active' : 'inactive')}
          />
          <ListRow
            chevron
            icon={Inbox}
            title="Suggestions"
            trailing={unreadCount > 0 && <Badge label={`${formatCappedCount(unreadCount)} new`} />}
            onPress={() => openInbox(navigation, { boxId })}
          />
        </>
      )}
      {isPublished && hasLink(box) && (
        <ListRow
          chevron
          icon={Link}
          title="Channel links"
          description={describeChannels(box)}
          onPress={() => navigation.navigate('ChannelLinks', { boxId })}
        />
      )}
      <ListRow
        chevron
        icon={Flag}
        title="Blocked words"
        description={describeBlockedWords(box)}
        onPress={() => navigation.navigate('BlockedWords', { boxId })}
      />
      <ListRow destructive icon={Trash} title="Delete box" onPress={confirmDeletion} />
    </>
  );
}
