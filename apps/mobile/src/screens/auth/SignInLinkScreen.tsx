import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { AppBar, EmptyState, ErrorState, Icon, Screen, ScreenBody } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { signInWithToken, useSessionStore } from '../../store/session';
import { brandPalette } from '../../theme';
import { useAsyncAction } from '../common/useAsyncAction';

export function SignInLinkScreen({
  navigation,
  route,
}: StackScreenProps<'SignInLink'>): ReactElement {
  return (
    <Screen palette={brandPalette}>
      <AppBar onClose={navigation.goBack} />
      <ScreenBody>
        <SignInProgress token={route.params.token} />
      </ScreenBody>
    </Screen>
  );
}

function SignInProgress({ token }: { token: string }): ReactElement {
  const navigation = useRootNavigation();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  // Anyone can send a link to their own account, so it never replaces a session unasked.
  const [isConfirmed, setIsConfirmed] = useState(!isSignedIn);
  const signInAction = useAsyncAction(async () => {
    await signInWithToken(token);
    navigation.popTo('Home');
  });
  const startSignIn = useEffectEvent(signInAction.run);

  useEffect(() => {
    if (isConfirmed) void startSignIn();
  }, [isConfirmed]);

  if (!isConfirmed) {
    return (
      <EmptyState
        illustration={<Icon icon={ArrowLeftRight} size="xl" color="tint" />}
        title="You are already signed in"
        description="This link may belong to another account. Continue only if you asked for it."
        action={{ label: 'Sign in with this link', onPress: () => setIsConfirmed(true) }}
      />
    );
  }
  if (signInAction.error?.code === 'invalid_sign_in_token') {
    return (
      <EmptyState
        illustration={<Icon icon={Link2Off} size="xl" color="tint" />}
        title="This link no longer works"
        description="A sign-in link works once, for 15 minutes."
        action={
          isSignedIn
            ? { label: 'Back to my boxes', onPress: () => navigation.popTo('Home') }
            : { label: 'Get a new link', onPress: () => navigation.popTo('EmailSignIn') }
        }
      />
    );
  }
  if (signInAction.error) {
    return (
      <ErrorState
        title="We couldn’t sign you in"
        message={getErrorMessage(signInAction.error)}
        onRetry={signInAction.run}
      />
    );
  }
  return (
    <EmptyState
      illustration={<ActivityIndicator aria-hidden size="large" color={brandPalette.tint} />}
      title="Signing you in"
    />
  );
}
