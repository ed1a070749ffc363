import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components';
import type { TabScreenProps } from '../../navigation/routes';
import { useInbox } from '../../store/inbox';
import { OfflineBanner } from '../common/OfflineBanner';
import { InboxHeader } from './InboxHeader';
import { InboxList } from './list/InboxList';
import { SelectionActions } from './selection/SelectionActions';
import { SelectionHeader } from './selection/SelectionHeader';
import { useSelection } from './selection/useSelection';

export function InboxScreen({ navigation }: TabScreenProps<'Inbox'>): ReactElement {
  const inbox = useInbox();
  const selection = useSelection(inbox.rows);
  const { clearSelection } = selection;
  const display = selection.isActive ? 'none' : 'flex';

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display } });
  }, [navigation, display]);
  useEffect(() => navigation.addListener('blur', clearSelection), [navigation, clearSelection]);

  return (
    <Screen>
      <OfflineBanner />
      {/* Hidden, not unmounted, so that a search continues after a bulk action. */}
      <View style={{ display }}>
        <InboxHeader />
      </View>
      {selection.isActive && <SelectionHeader selection={selection} />}
      <InboxList inbox={inbox} selection={selection} />
      {selection.isActive && <SelectionActions selection={selection} />}
    </Screen>
  );
}
