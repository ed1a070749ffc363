import { renderHook } from '@testing-library/react-native';

import { useBoxes } from '../src/store/boxes';
import { useInbox } from '../src/store/inbox';
import { useFlaggedCount, useUnreadCount } from '../src/store/inboxCounts';
import { usePendingWriteCount } from '../src/store/writeQueue';
import { getIds } from './factories';
import type { OwnerFixtures } from './ownerApiStub';
import { startTestApp } from './testApp';

function useInboxHooks() {
  const inbox = useInbox();
  return {
    ...inbox,
    ids: getIds(inbox.rows),
    boxes: useBoxes().boxes,
    unreadCount: useUnreadCount(),
    flaggedCount: useFlaggedCount(),
    pendingWriteCount: usePendingWriteCount(),
  };
}

/** Starts a signed-in app and renders the inbox's hooks. `renders` records every result. */
export async function renderInboxHooks(fixtures: OwnerFixtures = {}) {
  const app = await startTestApp(fixtures);
  const renders: ReturnType<typeof useInboxHooks>[] = [];
  const { result } = renderHook(() => {
    const values = useInboxHooks();
    renders.push(values);
    return values;
  });
  return { ...app, inbox: result, renders };
}
