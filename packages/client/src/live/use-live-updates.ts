import { useEffect } from "react";

import { useClient } from "../context";

/** Keeps the live connection open while mounted. The signed-in layout calls it once. */
export function useLiveUpdates(account: { isSuspended: boolean } | undefined): void {
  const { live } = useClient();
  const isSuspended = account?.isSuspended ?? false;
  useEffect(() => {
    // The server refuses a suspended account's socket.
    if (isSuspended) return undefined;
    live.open();
    return live.close;
  }, [live, isSuspended]);
}
