const MAX_USER_COUNT = 10_000;

/** Tracks a lower bound of the time for which each user has been sent no live event. */
export function createIdleTimes() {
  const lastEventTicks = new Map<string, number>();
  let startTick = performance.now();

  return {
    recordEvent(userIds: string[]): void {
      const tick = performance.now();
      for (const userId of userIds) lastEventTicks.set(userId, tick);
      if (lastEventTicks.size > MAX_USER_COUNT) {
        lastEventTicks.clear();
        startTick = tick;
      }
    },
    getIdleMs: (userId: string) => performance.now() - (lastEventTicks.get(userId) ?? startTick),
  };
}
