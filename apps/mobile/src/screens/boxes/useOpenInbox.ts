import type { Moderation } from '../../api/generated';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { setInboxFilters, setInboxSearch } from '../../store/inbox';

/** Returns a function that opens the Inbox tab, filtered to the box and nothing else. */
export function useOpenInbox(boxId: string): (moderation: Moderation) => void {
  const navigation = useRootNavigation();
  return (moderation) => {
    setInboxSearch('');
    setInboxFilters({ boxId, moderation });
    navigation.popTo('Home', { screen: 'Inbox' });
  };
}
