import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';

import type { ApiError } from '../../../api/errors';
import type { PublicBox } from '../../../api/generated';
import { Button, Card, IconList, type IconListItem, SectionLabel } from '../../../components';
import { EmailField, getEmailErrorMessage } from '../../common/EmailField';
import { useAsyncAction } from '../../common/useAsyncAction';
import { StepBody } from '../layout/StepBody';
import { formatDomains, getExampleEmail } from './accessMessages';
import { StepHeading } from './StepHeading';

const EMAIL_PRIVACY_FACTS: IconListItem[] = [
  { icon: AtSign, text: 'Your address is never linked to what you write.' },
  {
    icon: Mail,
    text: 'Whoever runs your mail server can see that a code was sent, and when, but not for which box.',
  },
];

interface EmailStepProps {
  box: PublicBox;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ box, onSubmit }: EmailStepProps): ReactElement {
  const [email, setEmail] = useState('');
  const { run, isBusy, error, clearError } = useAsyncAction(() => onSubmit(email.trim()));
  const domains = formatDomains(box.allowedDomains);

  function getFieldError(apiError: ApiError): string {
    return apiError.code === 'domain_not_allowed'
      ? `Use an address at ${domains}. No code was sent.`
      : getEmailErrorMessage(apiError);
  }

  return (
    <StepBody box={box} actions={<Button label="Send me a code" busy={isBusy} onPress={run} />}>
      <StepHeading box={box} step="email" title="Confirm your email">
        {box.emailMode === 'domains'
          ? `This box is for people with an address at ${domains}.`
          : 'This box checks that you’re a real person. Any address works, including a personal one.'}
      </StepHeading>
      <EmailField
        placeholder={getExampleEmail(box)}
        value={email}
        error={error && getFieldError(error)}
        onChangeText={(text) => {
          setEmail(text);
          clearError();
        }}
        onSubmitEditing={run}
      />
      <Card>
        <SectionLabel label="Before you continue" />
        <IconList items={EMAIL_PRIVACY_FACTS} />
      </Card>
    </StepBody>
  );
}
