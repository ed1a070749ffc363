import type { ReactElement, ReactNode } from 'react';

import { ErrorText } from './ErrorText';
import { SectionLabel, type SectionLabelProps } from './SectionLabel';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps extends Pick<SectionLabelProps, 'note' | 'noteColor'> {
  label?: string;
  /** Help text under the control. `error` replaces it. */
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({ label, note, noteColor, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      {label !== undefined && <SectionLabel label={label} note={note} noteColor={noteColor} />}
      {children}
      {error ? <ErrorText message={error} /> : null}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
