import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';

import { AppBar, Button, Footer, Screen, ScreenBody } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { requestSignInEmail } from '../../store/session';
import { brandPalette } from '../../theme';
import { EmailField, getEmailErrorMessage } from '../common/EmailField';
import { useAsyncAction } from '../common/useAsyncAction';
import { AuthHeading } from './AuthHeading';

export function EmailSignInScreen({ navigation }: StackScreenProps<'EmailSignIn'>): ReactElement {
  const [email, setEmail] = useState('');
  const sendAction = useAsyncAction(async () => {
    await requestSignInEmail(email);
    navigation.navigate('CheckEmail', { email: email.trim() });
  });

  return (
    <Screen palette={brandPalette}>
      <AppBar onBack={navigation.goBack} />
      <ScreenBody
        footer={
          <Footer>
            <Button label="Send me a link" busy={sendAction.isBusy} onPress={sendAction.run} />
          </Footer>
        }
      >
        <AuthHeading icon={Mail} title="What’s your email?">
          We send you a link that signs you in, or creates your account. There is no password.
        </AuthHeading>
        <EmailField
          autoFocus
          placeholder="you@example.com"
          value={email}
          error={sendAction.error && getEmailErrorMessage(sendAction.error)}
          onChangeText={(text) => {
            setEmail(text);
            sendAction.clearError();
          }}
          onSubmitEditing={sendAction.run}
        />
      </ScreenBody>
    </Screen>
  );
}
