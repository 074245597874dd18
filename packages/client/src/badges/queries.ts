import type { Client } from "../client";
import { definePagedQuery } from "../paging";

export function getBadgesQuery({ api }: Client) {
  return api.queryOptions("get", "/badges");
}

export function getBadgeQueueQuery({ http }: Client) {
  return definePagedQuery(["/staff/badges"], (cursor, signal) =>
    http.GET("/staff/badges", { params: { query: { cursor } }, signal }),
  );
}
