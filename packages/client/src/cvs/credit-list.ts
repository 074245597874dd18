import { useState } from "react";

import type { Credit } from "@dailies/api/types.gen";

const INITIAL_CREDIT_COUNT = 8;
const CREDITS_PER_STEP = 50;

/** Reveals `credits` in steps, so that a long list neither hides what follows nor renders at once. */
export function useVisibleCredits(credits: Credit[]) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_CREDIT_COUNT);
  return {
    visibleCredits: credits.slice(0, visibleCount),
    hasMore: credits.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + CREDITS_PER_STEP),
  };
}
