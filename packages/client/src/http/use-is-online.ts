import { useSyncExternalStore } from "react";

import { useClient } from "../context";

export const OFFLINE_BANNER_TEXT = "You’re offline. Showing what was last loaded.";

export function useIsOnline(): boolean {
  const { connection } = useClient();
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
