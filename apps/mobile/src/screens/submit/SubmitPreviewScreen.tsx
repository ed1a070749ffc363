import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';

import { Column, Icon, type Option, Row, SegmentedControl, Text } from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { EMPTY_DRAFT_FIELDS } from '../../store/submitter/drafts';
import { showToast } from '../../store/toast';
import { createStyles, spacing } from '../../theme';
import { getExampleEmail } from './access/accessMessages';
import { CodeStep } from './access/CodeStep';
import { EmailStep } from './access/EmailStep';
import { PasswordStep } from './access/PasswordStep';
import { SuggestionForm } from './form/SuggestionForm';
import { SubmitFrame } from './layout/SubmitFrame';
import { getNextStep, getSteps, type SubmitStep } from './submitSteps';

/** The code step has no option of its own: it follows the email step. */
const STEP_OPTIONS: Option<SubmitStep>[] = [
  { value: 'password', label: 'Password' },
  { value: 'email', label: 'Email' },
  { value: 'form', label: 'Form' },
];

async function showPreviewToast(): Promise<void> {
  showToast({ message: 'This is a preview, so nothing was sent.' });
}

/** Shows an owner the steps of Submit for unsaved settings. It sends and stores nothing. */
export function SubmitPreviewScreen({ route }: StackScreenProps<'SubmitPreview'>): ReactElement {
  const { box } = route.params;
  const [step, setStep] = useState<SubmitStep>('form');
  const [fields, setFields] = useState(EMPTY_DRAFT_FIELDS);
  const showNextStep = async (): Promise<void> => setStep(getNextStep(box, step));
  return (
    <SubmitFrame
      box={box}
      notice={<PreviewNotice steps={getSteps(box)} step={step} onChangeStep={setStep} />}
    >
      {step === 'password' && <PasswordStep box={box} onSubmit={showNextStep} />}
      {step === 'email' && <EmailStep box={box} onSubmit={showNextStep} />}
      {step === 'code' && (
        <CodeStep
          box={box}
          email={getExampleEmail(box)}
          onSubmit={showNextStep}
          onResend={showPreviewToast}
          onChangeEmail={() => setStep('email')}
        />
      )}
      {step === 'form' && (
        <SuggestionForm
          box={box}
          fields={fields}
          onChange={(changes) => setFields({ ...fields, ...changes })}
          onSend={showPreviewToast}
          onDiscard={() => setFields(EMPTY_DRAFT_FIELDS)}
        />
      )}
    </SubmitFrame>
  );
}

interface PreviewNoticeProps {
  steps: SubmitStep[];
  step: SubmitStep;
  onChangeStep: (step: SubmitStep) => void;
}

function PreviewNotice({ steps, step, onChangeStep }: PreviewNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.notice}>
      <Row gap="sm" wrap>
        <Icon icon={Eye} size="sm" color="tint" />
        <Text variant="captionStrong">Preview</Text>
        <Text variant="caption" color="textSecondary">
          Nothing is sent or saved
        </Text>
      </Row>
      {steps.length > 1 && (
        <SegmentedControl
          label="Step to preview"
          options={STEP_OPTIONS.filter(({ value }) => steps.includes(value))}
          value={step === 'code' ? 'email' : step}
          onChange={onChangeStep}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfacePressed,
  },
}));
