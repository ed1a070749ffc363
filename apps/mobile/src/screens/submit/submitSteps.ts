import type { PublicBox } from '../../api/generated';

export type SubmitStep = 'password' | 'email' | 'code' | 'form';

/** Returns the box's gates in order, followed by the form. */
export function getSteps({ hasPassword, emailMode }: PublicBox): SubmitStep[] {
  const passwordSteps: SubmitStep[] = hasPassword ? ['password'] : [];
  const emailSteps: SubmitStep[] = emailMode === 'off' ? [] : ['email', 'code'];
  return [...passwordSteps, ...emailSteps, 'form'];
}

export function getFirstStep(box: PublicBox): SubmitStep {
  return getSteps(box)[0] ?? 'form';
}

export function getNextStep(box: PublicBox, step: SubmitStep): SubmitStep {
  const steps = getSteps(box);
  return steps[steps.indexOf(step) + 1] ?? 'form';
}

/** Returns "Step 1 of 3". */
export function formatStepPosition(box: PublicBox, step: SubmitStep): string {
  const steps = getSteps(box);
  return `Step ${steps.indexOf(step) + 1} of ${steps.length}`;
}
