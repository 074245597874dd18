import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";

import type { Notification } from "@dailies/api/types.gen";

import { useClient } from "../context";

/** Marks the notifications in `ids` read, or all of them when `ids` is omitted. */
export function useMarkNotificationsRead() {
  const { http } = useClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => http.POST("/notifications/read", { body }),
  });
}

/** Returns the function that records an opened notification. Offline, it stays unread. */
export function useMarkOpened() {
  const { connection } = useClient();
  const { mutate: markRead } = useMarkNotificationsRead();
  return useCallback(
    ({ id, isRead }: Pick<Notification, "id" | "isRead">): void => {
      if (!isRead && connection.isOnline()) markRead({ ids: [id] });
    },
    [connection, markRead],
  );
}
