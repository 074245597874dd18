import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsCrew } from "@dailies/client/accounts/queries";
import { getBookingQuery, getBookingsQuery } from "@dailies/client/bookings/queries";
import { getCrewCallSheetsQuery } from "@dailies/client/call-sheets/queries";
import type { Client } from "@dailies/client/client";
import { useClient } from "@dailies/client/context";
import type { definePagedQuery } from "@dailies/client/paging";
import { getMessagesQuery, getThreadQuery, getThreadsQuery } from "@dailies/client/threads/queries";
import { MINUTE_MS } from "@dailies/rules/dates";

// Nothing here observes a query, because every mutation refetches and awaits the observed ones.

const PREFETCHED_ROW_COUNT = 15;
/** Details can change while their list row does not, as when a contact gets a new number. */
const MAX_DETAIL_AGE_MS = 15 * MINUTE_MS;
/** By then a screen that shows the list has refetched it, and the prefetch reuses its response. */
const PREFETCH_DELAY_MS = 1000;

type FetchDetails = (client: Client, id: string) => Promise<unknown>;

function fetchBooking(client: Client, id: string) {
  return client.queryClient.fetchQuery(getBookingQuery(client, id));
}

function fetchThread(client: Client, id: string) {
  return Promise.all([
    client.queryClient.fetchQuery(getThreadQuery(client, id)),
    client.queryClient.fetchInfiniteQuery(getMessagesQuery(client, id)),
  ]);
}

/** Fetches a list, then one row's details at a time, skipping those that are current. */
function createListPrefetch<Row extends { id: string }>(
  client: Client,
  listQuery: ReturnType<typeof definePagedQuery<Row>>,
  fetchDetails: FetchDetails,
) {
  const fetchedRows = new Map<string, { json: string; fetchedAtMs: number }>();

  return async function prefetchList(): Promise<void> {
    const { pages } = await client.queryClient.fetchInfiniteQuery(listQuery);
    for (const row of pages[0]?.items.slice(0, PREFETCHED_ROW_COUNT) ?? []) {
      if (!client.connection.isOnline()) return;
      const json = JSON.stringify(row);
      const fetched = fetchedRows.get(row.id);
      if (fetched?.json === json && Date.now() - fetched.fetchedAtMs < MAX_DETAIL_AGE_MS) continue;
      fetchedRows.set(row.id, { json, fetchedAtMs: Date.now() });
      await fetchDetails(client, row.id).catch(() => fetchedRows.delete(row.id));
    }
  };
}

/**
 * Schedules `prefetch` now, on each connection, on each return to the app, and whenever
 * `subscribeToChanges` calls back. Returns a function that stops it.
 */
function startPrefetch(
  client: Client,
  prefetch: () => Promise<unknown>,
  subscribeToChanges: (onChange: () => void) => () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePrefetch(): void {
    clearTimeout(timer);
    // A failure keeps the stored copy, and the next event tries again.
    timer = setTimeout(() => prefetch().catch(() => {}), PREFETCH_DELAY_MS);
  }

  schedulePrefetch();
  const unsubscribers = [
    subscribeToChanges(schedulePrefetch),
    client.live.subscribe("connect", schedulePrefetch),
    focusManager.subscribe((isFocused) => {
      if (isFocused) schedulePrefetch();
    }),
  ];
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

function startBookingPrefetch(client: Client) {
  const prefetch = createListPrefetch(client, getBookingsQuery(client, "upcoming"), fetchBooking);
  return startPrefetch(client, prefetch, (onChange) =>
    // A pencil is "booked" from its payment onwards, including after a refund.
    client.live.subscribe("pencil:update", ({ status }) => {
      if (status === "booked") onChange();
    }),
  );
}

function startThreadPrefetch(client: Client) {
  const prefetch = createListPrefetch(client, getThreadsQuery(client), fetchThread);
  return startPrefetch(client, prefetch, (onChange) =>
    client.live.subscribe("message:new", onChange),
  );
}

/** Home shows the same query, so this sends a request only if Home has not been opened. */
function startCallSheetPrefetch(client: Client) {
  const prefetch = () => client.queryClient.fetchQuery(getCrewCallSheetsQuery(client));
  return startPrefetch(client, prefetch, (onChange) =>
    client.live.subscribe("data:update", onChange),
  );
}

/** Keeps the next bookings, their call sheets and the latest threads in the offline cache. */
export function useOfflinePrefetch(): void {
  const client = useClient();
  const isCrew = useIsCrew();
  useEffect(() => startBookingPrefetch(client), [client]);
  useEffect(() => startThreadPrefetch(client), [client]);
  useEffect(() => (isCrew ? startCallSheetPrefetch(client) : undefined), [client, isCrew]);
}
