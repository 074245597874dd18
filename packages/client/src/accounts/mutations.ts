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

export function useSignOutOthers(showSuccess: (message: string) => unknown) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/sign-out/others"),
    meta: { skipsRefresh: true },
    onSuccess: () => showSuccess("Your other devices are signed out"),
  });
}
