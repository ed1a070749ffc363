import { AppleButton, appleAuth } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AppleCredential, AppleSignIn } from '../services';
import { radius, sizes } from '../theme';

function AppleSignInButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radius.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library creates the nonce, sends Apple its SHA-256 hash and returns the raw value.
    const { identityToken, authorizationCode, nonce, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential has no identityToken or no authorizationCode.');
    }
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, authorizationCode, nonce, displayName: displayName || null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export function createAppleSignIn(): AppleSignIn | null {
  return appleAuth.isSupported ? { Button: AppleSignInButton, requestCredential } : null;
}

const styles = StyleSheet.create({ button: { width: '100%', height: sizes.control } });
