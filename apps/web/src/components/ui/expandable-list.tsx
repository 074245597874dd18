import type { ReactNode } from "react";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useVisibleItems } from "@dailies/client/use-visible-items";

import { Button } from "./button";

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** Returns a row with a `key`. The parent lays the rows out. */
  children: (item: Item) => ReactNode;
}

export function ExpandableList<Item>({ items, initialCount, children }: ExpandableListProps<Item>) {
  const { visibleItems, hasMore, showMore } = useVisibleItems(items, initialCount);
  return (
    <>
      {visibleItems.map(children)}
      {hasMore && (
        <Button variant="ghost" size="sm" onClick={showMore}>
          {COMMON_LABELS.showMore}
        </Button>
      )}
    </>
  );
}
