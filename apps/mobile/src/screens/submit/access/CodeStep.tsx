import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode } from '../../../api/errors';
import type { PublicBox } from '../../../api/generated';
import { Button, Column, ErrorText, Text, TextButton } from '../../../components';
import { formatCountdown } from '../../../format/dates';
import { useAsyncAction } from '../../common/useAsyncAction';
import { useResendCooldown } from '../../common/useResendCooldown';
import { StepBody } from '../layout/StepBody';
import { getAttemptErrorMessage } from './accessMessages';
import { CodeField } from './CodeField';
import { EMAIL_CODE_LENGTH } from './emailCode';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  box: PublicBox;
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({
  box,
  email,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const { run, isBusy, error, clearError } = useAsyncAction(async (submittedCode: string) => {
    try {
      await onSubmit(submittedCode);
    } catch (caughtError) {
      if (hasErrorCode(caughtError, 'wrong_email_code', 'email_code_expired')) setCode('');
      throw caughtError;
    }
  });

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    clearError();
    if (newCode.length === EMAIL_CODE_LENGTH) void run(newCode);
  }

  async function resendCode(): Promise<void> {
    await onResend();
    setWasResent(true);
    setCode('');
    clearError();
  }

  return (
    <StepBody
      box={box}
      actions={
        <Button
          label="Continue"
          disabled={code.length < EMAIL_CODE_LENGTH}
          busy={isBusy}
          onPress={() => run(code)}
        />
      }
    >
      <StepHeading box={box} step="code" title="Enter the 6-digit code">
        We sent {wasResent ? 'a new one' : 'it'} to <Text variant="bodyStrong">{email}</Text>. It
        works for 10 minutes.
      </StepHeading>
      <Column gap="sm">
        <CodeField
          code={code}
          error={error && getAttemptErrorMessage(error)}
          onChange={changeCode}
        />
        <Column align="flex-start">
          <ResendButton onResend={resendCode} />
          <TextButton label="Use another address" onPress={onChangeEmail} />
        </Column>
        <Text variant="caption" color="textSecondary">
          No email? Check your spam folder. After several codes, wait 10 minutes for the next.
        </Text>
      </Column>
    </StepBody>
  );
}

function ResendButton({ onResend }: Pick<CodeStepProps, 'onResend'>): ReactElement {
  const { remainingSeconds, restartCooldown } = useResendCooldown();
  const { run, isBusy, error } = useAsyncAction(async () => {
    await onResend();
    restartCooldown();
  });
  const isCoolingDown = remainingSeconds > 0;
  return (
    <>
      <TextButton
        label={
          isCoolingDown
            ? `Send a new code in ${formatCountdown(remainingSeconds)}`
            : 'Send a new code'
        }
        disabled={isCoolingDown || isBusy}
        onPress={run}
      />
      {error && <ErrorText message={getErrorMessage(error)} />}
    </>
  );
}
