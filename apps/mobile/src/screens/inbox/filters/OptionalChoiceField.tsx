import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipGroup, Field, type Option } from '../../../components';

interface OptionalChoiceFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Chips that follow the options. */
  children?: ReactNode;
}

/** Chips of which at most one is selected. Pressing the selected chip clears it. */
export function OptionalChoiceField<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: OptionalChoiceFieldProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? undefined : option.value)}
          />
        ))}
        {children}
      </ChipGroup>
    </Field>
  );
}
