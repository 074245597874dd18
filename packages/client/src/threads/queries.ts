import { useQuery } from "@tanstack/react-query";

import type { Client } from "../client";
import { useClient } from "../context";
import { definePagedQuery } from "../paging";

const MESSAGE_PAGE_SIZE = 50;

export function getThreadsQuery({ http }: Client) {
  return definePagedQuery(["/threads"], (cursor, signal) =>
    http.GET("/threads", { params: { query: { cursor } }, signal }),
  );
}

export function getThreadQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/threads/{id}", { params: { path: { id } } });
}

/** Pages and their items are ordered newest first. */
export function getMessagesQuery({ http }: Client, id: string) {
  return definePagedQuery(["/threads/{id}/messages", id], (cursor, signal) =>
    http.GET("/threads/{id}/messages", {
      params: { path: { id }, query: { cursor, limit: MESSAGE_PAGE_SIZE } },
      signal,
    }),
  );
}

export function getUnreadMessageCountQuery({ api }: Client) {
  return api.queryOptions("get", "/threads/unread");
}

export function useUnreadMessageCount(): number {
  return useQuery(getUnreadMessageCountQuery(useClient())).data?.unreadCount ?? 0;
}
