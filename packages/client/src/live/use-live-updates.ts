import { useEffect } from "react";

import { useClient } from "../context";

/** Keeps the live connection open while mounted. The signed-in layout calls it once. */
export function useLiveUpdates(): void {
  const { live } = useClient();
  useEffect(() => {
    live.open();
    return live.close;
  }, [live]);
}
