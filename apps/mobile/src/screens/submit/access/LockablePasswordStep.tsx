import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import type { PublicBox } from '../../../api/generated';
import { Button, Column, EmptyState, Icon, Text, useAnnouncement } from '../../../components';
import { formatCountdown } from '../../../format/dates';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { usePasswordLock } from '../../../store/submitter/passwordLocks';
import { useCountdown } from '../../common/useCountdown';
import { StepBody } from '../layout/StepBody';
import { PasswordStep, type PasswordStepProps } from './PasswordStep';

const LOCKED_TITLE = 'Too many wrong passwords';

/** The password step, which a countdown replaces while the phone is locked out of the box. */
export function LockablePasswordStep({
  box,
  onSubmit,
}: Pick<PasswordStepProps, 'box' | 'onSubmit'>): ReactElement {
  const { remainingAttempts, lockedUntilMs } = usePasswordLock(box.slug);
  const remainingSeconds = useCountdown(lockedUntilMs);
  if (remainingSeconds > 0) return <LockCountdown box={box} remainingSeconds={remainingSeconds} />;
  return <PasswordStep box={box} remainingAttempts={remainingAttempts} onSubmit={onSubmit} />;
}

interface LockCountdownProps {
  box: PublicBox;
  remainingSeconds: number;
}

function LockCountdown({ box, remainingSeconds }: LockCountdownProps): ReactElement {
  const navigation = useRootNavigation();
  useAnnouncement(LOCKED_TITLE);
  return (
    <StepBody
      box={box}
      actions={<Button label="Close" variant="secondary" onPress={navigation.goBack} />}
    >
      <EmptyState
        illustration={
          <Column gap="lg" align="center">
            <Icon icon={KeyRound} size="xl" color="tint" />
            <Text role="timer" variant="display" style={{ fontVariant: ['tabular-nums'] }}>
              {formatCountdown(remainingSeconds)}
            </Text>
          </Column>
        }
        title={LOCKED_TITLE}
        description="You can try again when the timer ends. Ask whoever shared this box for the password."
      />
    </StepBody>
  );
}
