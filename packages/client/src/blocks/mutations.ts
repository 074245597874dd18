import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

/** `onBlocked` leaves the screen. It is not refetched, because a blocked profile answers 404. */
export function useBlock(id: string, onBlocked: () => unknown) {
  const { http, queryClient } = useClient();
  return useMutation({
    mutationFn: () => http.PUT("/blocks/{id}", { params: { path: { id } } }),
    meta: { skipsRefresh: true },
    async onSuccess() {
      await onBlocked();
      await queryClient.invalidateQueries();
    },
  });
}

export function useUnblock(id: string) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/blocks/{id}", { params: { path: { id } } }),
  });
}
