import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { formatDateTime } from '../../../format/dates';
import { formatQuantity } from '../../../format/numbers';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import type { OwnerBox } from '../../../store/boxes';
import { UsageBanner } from '../../common/UsageNotice';
import type { EditorField } from '../editor/boxFormErrors';

/** Names the limit that closed `box`, if any, and leads to the setting that reopens it. */
export function ClosedBoxBanner({ box }: { box: OwnerBox }): ReactElement | null {
  const { effectiveState, expiresAt, maxSubmissions } = box;
  const navigation = useRootNavigation();

  function editField(initialField: EditorField): void {
    navigation.navigate('BoxEditor', { boxId: box.id, initialField });
  }

  if (effectiveState === 'expired' && expiresAt !== null) {
    return (
      <Banner
        icon={Clock}
        title="This box has expired"
        description={`It closed on ${formatDateTime(expiresAt)}.`}
        action={{ label: 'Extend', onPress: () => editField('expiresAt') }}
      />
    );
  }
  if (effectiveState === 'full' && maxSubmissions !== null) {
    return (
      <Banner
        icon={Inbox}
        title="This box is full"
        description={`Its maximum is ${formatQuantity(maxSubmissions, 'suggestion')}.`}
        action={{ label: 'Raise it', onPress: () => editField('maxSubmissions') }}
      />
    );
  }
  return effectiveState === 'over_quota' ? <UsageBanner /> : null;
}
