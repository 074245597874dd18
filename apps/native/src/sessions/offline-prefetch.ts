import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import type { Page } from "@dailies/api/paging";
import { getBookingQuery, getBookingsQuery } from "@dailies/client/bookings/queries";
import { useCrewCallSheetsQuery } from "@dailies/client/call-sheets/queries";
import type { Client } from "@dailies/client/client";
import { useClient } from "@dailies/client/context";
import { getMessagesQuery, getThreadQuery, getThreadsQuery } from "@dailies/client/threads/queries";
import { MINUTE_MS } from "@dailies/rules/dates";

const PREFETCHED_ROW_COUNT = 15;
/** Details can change while their list row does not, as when a contact gets a new number. */
const MAX_DETAIL_AGE_MS = 15 * MINUTE_MS;

type FetchDetails = (client: Client, id: string) => Promise<unknown>;

interface ListQuery {
  data?: { pages: Page<{ id: string }>[] };
  dataUpdatedAt: number;
}

function fetchBooking(client: Client, id: string) {
  return client.queryClient.fetchQuery(getBookingQuery(client, id));
}

function fetchThread(client: Client, id: string) {
  return Promise.all([
    client.queryClient.fetchQuery(getThreadQuery(client, id)),
    client.queryClient.fetchInfiniteQuery(getMessagesQuery(client, id)),
  ]);
}

/** Fetches one row's details at a time, and skips those that are current. */
function createPrefetcher(client: Client, fetchDetails: FetchDetails) {
  const fetchedRows = new Map<string, { json: string; listedAtMs: number }>();

  return async function prefetchRows(rows: { id: string }[], listedAtMs: number): Promise<void> {
    for (const row of rows.slice(0, PREFETCHED_ROW_COUNT)) {
      if (!client.connection.isOnline()) return;
      const json = JSON.stringify(row);
      const fetched = fetchedRows.get(row.id);
      if (fetched?.json === json && listedAtMs - fetched.listedAtMs < MAX_DETAIL_AGE_MS) continue;
      fetchedRows.set(row.id, { json, listedAtMs });
      await fetchDetails(client, row.id).catch(() => fetchedRows.delete(row.id));
    }
  };
}

/** The details stay inactive queries, because every mutation waits for the active ones to refetch. */
function useDetailPrefetch({ data, dataUpdatedAt }: ListQuery, fetchDetails: FetchDetails): void {
  const client = useClient();
  const prefetchRows = useMemo(
    () => createPrefetcher(client, fetchDetails),
    [client, fetchDetails],
  );
  useEffect(() => {
    void prefetchRows(data?.pages[0]?.items ?? [], dataUpdatedAt);
  }, [prefetchRows, data, dataUpdatedAt]);
}

/** Keeps the next bookings, their call sheets and the latest threads in the offline cache. */
export function useOfflinePrefetch(): void {
  const client = useClient();
  useCrewCallSheetsQuery();
  useDetailPrefetch(useInfiniteQuery(getBookingsQuery(client, "upcoming")), fetchBooking);
  useDetailPrefetch(useInfiniteQuery(getThreadsQuery(client)), fetchThread);
}
