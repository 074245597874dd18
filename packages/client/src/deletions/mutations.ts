import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

/** `onDeleted` discards the credentials and the cached data. */
export function useDeleteAccount(onDeleted: () => unknown) {
  const { http, live } = useClient();
  return useMutation({
    mutationFn: () => http.DELETE("/me"),
    meta: { skipsRefresh: true },
    // The deletion's own live events would trigger refetches that fail with 401.
    onMutate: () => live.close(),
    onError: () => live.open(),
    onSuccess: () => onDeleted(),
  });
}
