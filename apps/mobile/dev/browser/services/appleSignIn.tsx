import type { ReactElement } from 'react';

import type { AppleSignIn } from '../../../src/services';
import { createAppleCredential } from '../../devApi';

function BrowserAppleButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <button type="button" className="apple-button" onClick={onPress}>
      Continue with Apple
    </button>
  );
}

export const browserAppleSignIn: AppleSignIn = {
  Button: BrowserAppleButton,
  requestCredential: createAppleCredential,
};
