const TICK_INTERVAL_MS = 1000;

export type ServerClock = ReturnType<typeof createServerClock>;

/** Tracks the server's time as an offset from the device clock, which may be wrong. */
export function createServerClock() {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(serverTime: Date): void {
      offsetMs = serverTime.getTime() - Date.now();
      notifyListeners();
    },
    /** Calls `listener` every second and after each `setTime`. All listeners share one timer. */
    subscribe(listener: () => void): () => void {
      if (listeners.size === 0) tickTimer = setInterval(notifyListeners, TICK_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(tickTimer);
      };
    },
  };
}
