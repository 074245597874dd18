import type { PendingBadge } from "@dailies/api/types.gen";

import type { Client } from "../client";
import { definePagedQuery } from "../paging";
import { pollWhileEmpty } from "../staff-queues/queries";

export function getBadgesQuery({ api }: Client) {
  return api.queryOptions("get", "/badges");
}

export function getBadgeQueueQuery({ http }: Client) {
  return pollWhileEmpty(
    definePagedQuery(["/staff/badges"], (cursor, signal) =>
      http.GET("/staff/badges", { params: { query: { cursor } }, signal }),
    ),
  );
}

export async function fetchBadgeDocument(
  { baseUrl, wrapFetch }: Client,
  { documentUrl }: PendingBadge,
): Promise<Uint8Array> {
  const response = await wrapFetch(fetch)(new Request(`${baseUrl}${documentUrl}`));
  return new Uint8Array(await response.arrayBuffer());
}
