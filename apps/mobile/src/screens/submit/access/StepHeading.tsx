import type { ReactElement, ReactNode } from 'react';

import type { PublicBox } from '../../../api/generated';
import { Column, SectionLabel, Text, useAnnouncement } from '../../../components';
import { formatStepPosition, type SubmitStep } from '../submitSteps';

interface StepHeadingProps {
  box: PublicBox;
  step: SubmitStep;
  title: string;
  /** The explanation under the title. */
  children: ReactNode;
}

export function StepHeading({ box, step, title, children }: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <Column gap="sm">
      <SectionLabel label={formatStepPosition(box, step)} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{children}</Text>
    </Column>
  );
}
