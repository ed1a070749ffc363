import type { ReactElement } from 'react';

import { Chip, ChipGroup, Field } from '../../../components';
import { getServices } from '../../../services';

interface CategoryFieldProps {
  categories: string[];
  value: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryField({ categories, value, onChange }: CategoryFieldProps): ReactElement {
  function toggleCategory(category: string): void {
    getServices().haptics.playSelection();
    onChange(category === value ? null : category);
  }

  return (
    <Field label="Category" note="Optional">
      <ChipGroup>
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            selected={category === value}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
