import { useMutation } from "@tanstack/react-query";

import type { Notification } from "@dailies/api/types.gen";

import { useClient } from "../context";
import { useIsOnline } from "../http/use-is-online";

/** Marks the notifications in `ids` read, or all of them when `ids` is omitted. */
export function useMarkNotificationsRead() {
  const { http } = useClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => http.POST("/notifications/read", { body }),
  });
}

/** Returns the function that records an opened notification. Offline, it stays unread. */
export function useMarkOpened() {
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();
  return ({ id, isRead }: Notification): void => {
    if (!isRead && isOnline) markRead.mutate({ ids: [id] });
  };
}
