import { useQuery } from "@tanstack/react-query";

import type { Client } from "../client";
import { useClient } from "../context";
import { definePagedQuery } from "../paging";

export function getNotificationsQuery({ http }: Client) {
  return definePagedQuery(["/notifications"], (cursor, signal) =>
    http.GET("/notifications", { params: { query: { cursor } }, signal }),
  );
}

export function getUnreadCountQuery({ api }: Client) {
  return api.queryOptions("get", "/notifications/unread");
}

export function useUnreadCount(): number {
  return useQuery(getUnreadCountQuery(useClient())).data?.unreadCount ?? 0;
}
