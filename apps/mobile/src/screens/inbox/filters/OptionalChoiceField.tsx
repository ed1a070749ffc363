import type { ReactElement } from 'react';

import { Chip, ChipGroup, Field, type Option } from '../../../components';

interface OptionalChoiceFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Chips of which at most one is selected. Pressing the selected chip clears it. */
export function OptionalChoiceField<Value>({
  label,
  options,
  value,
  onChange,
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
      </ChipGroup>
    </Field>
  );
}
