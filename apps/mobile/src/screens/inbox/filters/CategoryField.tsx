import { type ReactElement, useState } from 'react';

import { Chip } from '../../../components';
import { useOptimisticData } from '../../../store/optimisticData';
import { OptionalChoiceField } from './OptionalChoiceField';

const COLLAPSED_CATEGORY_COUNT = 6;

/** Returns the categories of one box, or of all, with the most used ones first. */
function useCategories(boxId: string | undefined): string[] {
  const boxes = useOptimisticData((data) => data.boxes);
  const suggestions = useOptimisticData((data) => data.suggestions);
  const isInScope = (id: string): boolean => boxId === undefined || id === boxId;
  // Suggestions keep a category that their box has dropped, so both are sources.
  const occurrences = [
    ...boxes.filter((box) => isInScope(box.id)).flatMap((box) => box.categories),
    ...Object.values(suggestions)
      .filter((row) => isInScope(row.boxId))
      .flatMap((row) => row.category ?? []),
  ];
  const counts = new Map<string, number>();
  for (const category of occurrences) counts.set(category, (counts.get(category) ?? 0) + 1);
  return [...counts].sort(([, left], [, right]) => right - left).map(([category]) => category);
}

interface CategoryFieldProps {
  boxId: string | undefined;
  category: string | undefined;
  onChange: (category: string | undefined) => void;
}

export function CategoryField({
  boxId,
  category,
  onChange,
}: CategoryFieldProps): ReactElement | null {
  const categories = useCategories(boxId);
  const [isExpanded, setIsExpanded] = useState(boxId !== undefined);
  const visibleCategories = categories.filter(
    (name, index) => isExpanded || index < COLLAPSED_CATEGORY_COUNT || name === category,
  );
  const hiddenCount = categories.length - visibleCategories.length;
  if (categories.length === 0) return null;
  return (
    <OptionalChoiceField
      label="Category"
      options={visibleCategories.map((name) => ({ value: name, label: name }))}
      value={category}
      onChange={onChange}
    >
      {hiddenCount > 0 && (
        <Chip dashed label={`${hiddenCount} more`} onPress={() => setIsExpanded(true)} />
      )}
    </OptionalChoiceField>
  );
}
