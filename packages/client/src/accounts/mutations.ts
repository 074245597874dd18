import { useMutation } from "@tanstack/react-query";

import { useClient } from "../context";

/** Ends this device's session. `onSignedOut` discards the credentials and the cached data. */
export function useSignOut(onSignedOut: () => unknown) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/sign-out"),
    meta: { skipsRefresh: true },
    onSuccess: () => onSignedOut(),
  });
}
