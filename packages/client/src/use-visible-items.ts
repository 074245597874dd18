import { useState } from "react";

const ITEMS_PER_STEP = 25;

/** Reveals `items` in steps, so that a long list neither hides what follows nor renders at once. */
export function useVisibleItems<Item>(items: readonly Item[], initialCount: number) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + ITEMS_PER_STEP),
  };
}
