import { useMemo } from 'react';

import { useOptimisticData } from '../../../store/optimisticData';

/** Returns the categories of one box, or of all, with those that only older suggestions keep. */
export function useCategories(boxId: string | undefined): string[] {
  const boxes = useOptimisticData((data) => data.boxes);
  const suggestions = useOptimisticData((data) => data.suggestions);
  return useMemo(() => {
    const isInScope = (id: string): boolean => boxId === undefined || id === boxId;
    const boxCategories = boxes.filter((box) => isInScope(box.id)).flatMap((box) => box.categories);
    const suggestionCategories = Object.values(suggestions)
      .filter((suggestion) => isInScope(suggestion.boxId))
      .flatMap((suggestion) => suggestion.category ?? []);
    return [...new Set([...boxCategories, ...suggestionCategories])];
  }, [boxId, boxes, suggestions]);
}
