import { type ReactElement, useState } from 'react';

import type { PublicBox } from '../../../api/generated';
import { Button, SecureTextField } from '../../../components';
import { useAsyncAction } from '../../common/useAsyncAction';
import { StepBody } from '../layout/StepBody';
import { getAttemptErrorMessage } from './accessMessages';
import { StepHeading } from './StepHeading';

export interface PasswordStepProps {
  box: PublicBox;
  /** The phone's own count, which replaces the server's. */
  remainingAttempts?: number;
  onSubmit: (password: string) => Promise<void>;
}

export function PasswordStep({
  box,
  remainingAttempts,
  onSubmit,
}: PasswordStepProps): ReactElement {
  const [password, setPassword] = useState('');
  const isEmpty = password.trim() === '';
  const { run, isBusy, error, clearError } = useAsyncAction(async () => {
    if (!isEmpty) await onSubmit(password);
  });

  return (
    <StepBody
      box={box}
      actions={<Button label="Continue" disabled={isEmpty} busy={isBusy} onPress={run} />}
    >
      <StepHeading box={box} step="password" title="Enter the password">
        Everyone uses the same one for this box, so it doesn’t say who you are.
      </StepHeading>
      <SecureTextField
        label="Password"
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        value={password}
        hint="Ask whoever shared this box."
        error={error && getAttemptErrorMessage(error, remainingAttempts)}
        onChangeText={(text) => {
          setPassword(text);
          clearError();
        }}
        onSubmitEditing={run}
      />
    </StepBody>
  );
}
