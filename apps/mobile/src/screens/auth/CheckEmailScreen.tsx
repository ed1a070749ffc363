import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { AppBar, Button, ErrorText, Footer, Screen, ScreenBody, Text } from '../../components';
import { formatCountdown } from '../../format/dates';
import { parseLink } from '../../navigation/parseLink';
import type { StackScreenProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { requestSignInEmail } from '../../store/session';
import { showToast } from '../../store/toast';
import { brandPalette } from '../../theme';
import { PasteField } from '../common/PasteField';
import { useAsyncAction } from '../common/useAsyncAction';
import { useResendCooldown } from '../common/useResendCooldown';
import { AuthHeading } from './AuthHeading';

export function CheckEmailScreen({
  navigation,
  route,
}: StackScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const [unrecognizedText, setUnrecognizedText] = useState('');

  function handleLinkChange(text: string): void {
    const link = parseLink(text, getServices().config.serverUrl);
    const isSignInLink = link?.kind === 'signIn';
    setUnrecognizedText(isSignInLink ? '' : text);
    if (isSignInLink) navigation.navigate('SignInLink', { token: link.token });
  }

  return (
    <Screen palette={brandPalette}>
      <AppBar onBack={navigation.goBack} />
      <ScreenBody
        footer={
          <Footer>
            <ResendButton email={email} />
            <Button label="Use another address" variant="text" onPress={navigation.goBack} />
          </Footer>
        }
      >
        <AuthHeading icon={MailOpen} title="Check your email">
          We sent a sign-in link to <Text variant="bodyStrong">{email}</Text>. It works once, for 15
          minutes.
        </AuthHeading>
        <PasteField
          label="Link did not open the app?"
          placeholder="Paste it here"
          inputMode="url"
          value={unrecognizedText}
          error={
            unrecognizedText && 'That is not a sign-in link. Copy the whole link from the email.'
          }
          onChangeText={handleLinkChange}
        />
      </ScreenBody>
    </Screen>
  );
}

function ResendButton({ email }: { email: string }): ReactElement {
  const { remainingSeconds, restartCooldown } = useResendCooldown();
  const resendAction = useAsyncAction(async () => {
    await requestSignInEmail(email);
    restartCooldown();
    showToast({ message: 'We sent a new link.' });
  });
  const isCoolingDown = remainingSeconds > 0;
  return (
    <>
      {resendAction.error && (
        <ErrorText message={getErrorMessage(resendAction.error)} align="center" />
      )}
      <Button
        label={isCoolingDown ? `Send again in ${formatCountdown(remainingSeconds)}` : 'Send again'}
        disabled={isCoolingDown}
        busy={resendAction.isBusy}
        onPress={resendAction.run}
      />
    </>
  );
}
