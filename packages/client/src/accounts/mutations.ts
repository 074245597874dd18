import { useMutation } from "@tanstack/react-query";

import type { UserRole } from "@dailies/rules/accounts";

import { useClient } from "../context";
import { readData } from "../http/read-data";

export function useChooseRole() {
  const { http } = useClient();
  return useMutation({
    mutationFn: (role: UserRole) => readData(http.PATCH("/me", { body: { role } })),
  });
}

/** Ends this device's session. `onSignedOut` discards the credentials and the cached data. */
export function useSignOut(onSignedOut: () => unknown) {
  const { http } = useClient();
  return useMutation({
    mutationFn: () => http.POST("/sign-out"),
    meta: { skipsRefresh: true },
    onSuccess: () => onSignedOut(),
  });
}
