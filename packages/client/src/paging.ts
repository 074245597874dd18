import { infiniteQueryOptions, type QueryKey, useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import type { Page } from "@dailies/api/paging";

import { readData } from "./http/read-data";

type FetchPage<Item> = (
  cursor: string | undefined,
  signal: AbortSignal,
) => Promise<{ data?: Page<Item> }>;

const FIRST_PAGE_CURSOR = "";

/** Builds infinite-query options for a cursor-paged route. `key` must hold every filter. */
export function definePagedQuery<Item>(key: QueryKey, fetchPage: FetchPage<Item>) {
  return infiniteQueryOptions({
    queryKey: ["paged", ...key],
    queryFn: ({ pageParam, signal }) => readData(fetchPage(pageParam || undefined, signal)),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
  });
}

/** Reads a cursor-paged route to its end, for a short list that the caller sorts or searches. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<{ data?: Page<Item> }>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Item> = await readData(fetchPage(cursor));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Builds the options of a list that `fetchItems` reads whole, for `usePagedList`. */
export function defineSinglePageQuery<Item>(
  key: QueryKey,
  fetchItems: (signal: AbortSignal) => Promise<Item[]>,
) {
  return definePagedQuery(key, async (_cursor, signal) => ({
    data: { items: await fetchItems(signal), nextCursor: null },
  }));
}

export interface PagedList<Item> {
  items: Item[];
  /** True until the first page has loaded or failed. */
  isPending: boolean;
  /** The failure of the first or the next page. A failed refetch keeps `items` and is not one. */
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

export function usePagedList<Item>(
  options: ReturnType<typeof definePagedQuery<Item>>,
): PagedList<Item> {
  const query = useInfiniteQuery(options);
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  /** A concurrent refetch takes precedence, so the request repeats until the page is added. */
  async function fetchNextPage(): Promise<void> {
    const result = await query.fetchNextPage({ cancelRefetch: false });
    const wasSuperseded = result.data?.pages.length === query.data?.pages.length;
    if (wasSuperseded && result.hasNextPage && !result.isError) await fetchNextPage();
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void fetchNextPage();
  }

  return {
    items,
    isPending: query.isPending,
    error: query.isLoadingError || query.isFetchNextPageError ? query.error : null,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
    retry: query.isFetchNextPageError ? loadMore : () => void query.refetch(),
  };
}

/** Wraps `items` that arrived in one response, for a component that takes a paged list. */
export function toLoadedList<Item>(items: Item[]): PagedList<Item> {
  return {
    items,
    isPending: false,
    error: null,
    hasMore: false,
    isLoadingMore: false,
    loadMore: () => {},
    retry: () => {},
  };
}

/** True once `list` has loaded without error and has no items. */
export function isListEmpty(list: PagedList<unknown>): boolean {
  return list.items.length === 0 && !list.isPending && !list.error;
}
