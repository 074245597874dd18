import type { Client } from "../client";
import type { definePagedQuery } from "../paging";

type PagedQuery<Item> = ReturnType<typeof definePagedQuery<Item>>;

/** Staff receive no live events for other people's records, so the console polls. */
const QUEUE_POLL_INTERVAL_MS = 30_000;

export function getStaffQueueCountsQuery({ api }: Client) {
  return api.queryOptions("get", "/staff/queues", {}, { refetchInterval: QUEUE_POLL_INTERVAL_MS });
}

/** Polls a queue until it has an item. After that, a refetch could replace the item being decided. */
export function pollWhileEmpty<Item>(options: PagedQuery<Item>): PagedQuery<Item> {
  return {
    ...options,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.items.length === 0 && QUEUE_POLL_INTERVAL_MS,
  };
}
