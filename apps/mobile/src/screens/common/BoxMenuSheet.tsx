import type { ReactElement, RefObject } from 'react';

import { MenuSheet, type SheetHandle } from '../../components';
import { useBoxes } from '../../store/boxes';

const ALL_BOXES_LABEL = 'All boxes';

interface BoxMenuSheetProps {
  ref: RefObject<SheetHandle | null>;
  /** Undefined stands for all boxes. */
  boxId: string | undefined;
  onChange: (boxId: string | undefined) => void;
}

export function BoxMenuSheet({ ref, boxId, onChange }: BoxMenuSheetProps): ReactElement {
  const { boxes } = useBoxes();
  const items = [{ id: undefined, question: ALL_BOXES_LABEL }, ...boxes].map(
    ({ id, question }) => ({
      title: question,
      selected: id === boxId,
      onSelect: () => onChange(id),
    }),
  );
  return <MenuSheet ref={ref} title="Choose a box" items={items} />;
}

/** Returns the label of the control that opens `BoxMenuSheet`. */
export function useBoxMenuLabel(boxId: string | undefined): string {
  return useBoxes().boxes.find((box) => box.id === boxId)?.question ?? ALL_BOXES_LABEL;
}
