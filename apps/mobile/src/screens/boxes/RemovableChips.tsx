import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipGroup } from '../../components';

interface RemovableChipsProps {
  items: string[];
  /** Called with the remaining items. */
  onChange: (items: string[]) => void;
  /** Chips that follow the items. */
  children?: ReactNode;
}

export function RemovableChips({ items, onChange, children }: RemovableChipsProps): ReactElement {
  return (
    <ChipGroup>
      {items.map((item) => (
        <Chip
          key={item}
          label={item}
          accessibilityLabel={`Remove ${item}`}
          trailingIcon={X}
          onPress={() => onChange(items.filter((otherItem) => otherItem !== item))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
