import Check from 'lucide-react-native/icons/check';
import type { ReactElement, RefObject } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetHandle } from './Sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'destructive'
> {
  /** Makes the item a radio button. Without it the item is an action. */
  selected?: boolean;
  /** Called after the sheet has closed, so it may open another modal. */
  onSelect: () => void;
}

interface MenuSheetProps {
  ref: RefObject<SheetHandle | null>;
  title: string;
  items: readonly MenuItem[];
}

export function MenuSheet({ ref, title, items }: MenuSheetProps): ReactElement {
  return (
    <Sheet ref={ref} title={title} padded={false}>
      {items.map(({ selected, onSelect, ...rowProps }, index) => (
        <ListRow
          key={index}
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          divider={index < items.length - 1}
          trailing={selected && <Icon icon={Check} color="tint" />}
          onPress={async () => {
            await ref.current?.close();
            onSelect();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
