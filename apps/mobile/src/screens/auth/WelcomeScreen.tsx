import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { BoxIllustration } from '../../brand/BoxIllustration';
import { Logo } from '../../brand/Logo';
import {
  AppBar,
  Button,
  Column,
  ErrorText,
  Footer,
  Screen,
  ScreenBody,
  Text,
  TextButton,
} from '../../components';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { getServices } from '../../services';
import { signInWithAppleId } from '../../store/session';
import { brandPalette } from '../../theme';
import { useAsyncAction } from '../common/useAsyncAction';

/** The illustration's width as a fraction of the window's height, so that it fits short phones. */
const ILLUSTRATION_SCALE = 0.176;

export function WelcomeScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { height } = useWindowDimensions();
  return (
    <Screen palette={brandPalette}>
      <AppBar
        leading={<Logo />}
        trailing={
          <TextButton label="My replies" onPress={() => navigation.navigate('MyReplies')} />
        }
      />
      <ScreenBody
        footer={
          <Footer>
            <Button
              label="Continue with email"
              icon={Mail}
              onPress={() => navigation.navigate('EmailSignIn')}
            />
            <AppleSignInButton />
            <Button
              label="I have a box link or code"
              variant="text"
              onPress={() => navigation.navigate('OpenBox')}
            />
          </Footer>
        }
      >
        <Column gap="xl" style={{ marginTop: 'auto' }}>
          <BoxIllustration variant="note" width={Math.round(height * ILLUSTRATION_SCALE)} />
          <Column gap="md">
            <Text role="heading" variant="display">
              Hear what goes{' '}
              <Text variant="display" color="tint">
                unsaid.
              </Text>
            </Text>
            <Text color="textSecondary">
              Anonymous suggestion boxes for teams, schools and events.
            </Text>
          </Column>
        </Column>
      </ScreenBody>
    </Screen>
  );
}

function AppleSignInButton(): ReactElement | null {
  const { appleSignIn } = getServices();
  const signInAction = useAsyncAction(signInWithAppleId);
  if (!appleSignIn) return null;
  if (signInAction.isBusy)
    return <Button label="Signing in" variant="secondary" busy onPress={signInAction.run} />;
  return (
    <>
      <appleSignIn.Button onPress={signInAction.run} />
      {signInAction.error && (
        <ErrorText message={getErrorMessage(signInAction.error)} align="center" />
      )}
    </>
  );
}
