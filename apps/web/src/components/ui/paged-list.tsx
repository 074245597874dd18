import type { ReactNode } from "react";

import { COMMON_LABELS } from "@dailies/client/common-labels";
import type { PagedList as PagedListState } from "@dailies/client/paging";

import { Button } from "./button";
import { ErrorState } from "./error-state";
import { ListSkeleton } from "./skeleton";

interface PagedListProps<Item> {
  /** The result of `usePagedList`. */
  list: PagedListState<Item>;
  empty: ReactNode;
  skeleton?: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function PagedList<Item>({ list, empty, skeleton, children }: PagedListProps<Item>) {
  if (list.isPending) return skeleton ?? <ListSkeleton />;
  if (list.items.length === 0 && !list.error) return empty;
  return (
    <div className="flex flex-col gap-3">
      {list.items.length > 0 && children(list.items)}
      {list.error && <ErrorState error={list.error} onRetry={list.retry} />}
      {list.hasMore && !list.error && (
        <Button className="self-center" isPending={list.isLoadingMore} onClick={list.loadMore}>
          {COMMON_LABELS.showMore}
        </Button>
      )}
    </div>
  );
}
