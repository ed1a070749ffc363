import type { ReactElement } from 'react';

import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useSessionStore } from '../store/session';
import { OwnerTabs } from './OwnerTabs';
import { useDeepLinks } from './useDeepLinks';
import { useRootNavigation } from './useRootNavigation';

/** The permanent root of the stack, so a submitter's screens outlive a sign-in or a sign-out. */
export function HomeScreen(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  useDeepLinks(useRootNavigation());
  return isSignedIn ? <OwnerTabs /> : <WelcomeScreen />;
}
