import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { useDevice } from "@/device/device";
import { parseReturnPath } from "@dailies/client/accounts/paths";

export const PENDING_LINK_KEY = "pending-link";

/** Screens that open without a session, so there is nothing to resume. */
const PUBLIC_PATH_PATTERN = /^\/(?:sign-in|privacy|terms|data-credits)\b/;

/** Stores a link that arrives while signed out, since the system may kill the app during sign-in. */
export function useStorePendingLink(): void {
  const { keyValueStore, links, tokenStore } = useDevice();
  useEffect(
    () =>
      links.subscribe((linkPath) => {
        const path = parseReturnPath(linkPath);
        if (!path || PUBLIC_PATH_PATTERN.test(path) || tokenStore.get() !== null) return;
        keyValueStore.set(PENDING_LINK_KEY, path);
      }),
    [keyValueStore, links, tokenStore],
  );
}

/** Opens the stored link once, on top of the calling screen. */
export function useOpenPendingLink(): void {
  const { keyValueStore } = useDevice();
  useFocusEffect(
    useCallback(() => {
      const path = keyValueStore.get(PENDING_LINK_KEY);
      if (path === null) return;
      keyValueStore.delete(PENDING_LINK_KEY);
      router.navigate(path);
    }, [keyValueStore]),
  );
}
