export const PROBE_INTERVAL_MS = 3000;

export type Connection = ReturnType<typeof createConnection>;

/** Tracks whether the server is reachable, and polls `probeServer` while it is not. */
export function createConnection(probeServer: () => Promise<boolean>) {
  const listeners = new Set<() => void>();
  let isOnline = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(value: boolean): void {
    clearTimeout(probeTimer);
    if (!value) probeTimer = setTimeout(checkServer, PROBE_INTERVAL_MS);
    if (value === isOnline) return;
    isOnline = value;
    for (const listener of listeners) listener();
  }

  async function checkServer(): Promise<void> {
    setOnline(await probeServer().catch(() => false));
  }

  return {
    isOnline: () => isOnline,
    setOnline,
    checkServer,
    /** Takes the device's network state. An available network still needs a successful probe. */
    setNetworkAvailable(isAvailable: boolean): void {
      if (!isAvailable) setOnline(false);
      else if (!isOnline) void checkServer();
    },
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    stopProbing: () => clearTimeout(probeTimer),
  };
}
