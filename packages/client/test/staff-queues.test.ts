import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";
import { expect, test } from "vitest";

import { definePagedQuery } from "../src/paging";
import { pollWhileEmpty } from "../src/staff-queues/queries";

/** Loads a queue of `items`, and returns the interval at which it would then be refetched. */
async function loadRefetchInterval(items: string[]) {
  const options = pollWhileEmpty(
    definePagedQuery(["queue"], async () => ({ data: { items, nextCursor: null } })),
  );
  const observer = new InfiniteQueryObserver(new QueryClient(), options);
  await observer.refetch();
  const { refetchInterval } = observer.options;
  return typeof refetchInterval === "function"
    ? refetchInterval(observer.getCurrentQuery())
    : refetchInterval;
}

test("an empty queue is polled", async () => {
  expect(await loadRefetchInterval([])).toBeGreaterThan(0);
});

test("a queue with an item is not polled", async () => {
  expect(await loadRefetchInterval(["badge"])).toBe(false);
});
