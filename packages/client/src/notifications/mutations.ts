import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

/** Marks the notifications in `ids` read, or all of them when `ids` is omitted. */
export function useMarkNotificationsRead() {
  const { http } = useClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => http.POST("/notifications/read", { body }),
  });
}
