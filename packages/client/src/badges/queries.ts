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
