import { useEffect, useMemo, useRef, useSyncExternalStore } from "react";

import { formatTimeRemaining } from "@dailies/rules/date-format";
import { type IsoDate, MINUTE_MS } from "@dailies/rules/dates";
import { toLondonDate } from "@dailies/rules/london-time";

import { useClient } from "../context";

/** Re-renders only when the value that `select` derives from the server's time changes. */
function useClockValue<Value extends string | number>(select: (now: Date) => Value): Value {
  const { clock } = useClient();
  return useSyncExternalStore(clock.subscribe, () => select(clock.now()));
}

/** Returns the server's time, truncated to the minute. */
export function useNow(): Date {
  const epochMinutes = useClockValue((now) => Math.floor(now.getTime() / MINUTE_MS));
  return useMemo(() => new Date(epochMinutes * MINUTE_MS), [epochMinutes]);
}

export function useToday(): IsoDate {
  return useClockValue(toLondonDate);
}

/** Counts down to the ISO instant `deadline`, and refetches active queries when it passes. */
export function useCountdown(deadline: string) {
  const { scheduleRefresh } = useClient();
  const label = useClockValue((now) => formatTimeRemaining(new Date(deadline), now));
  const remainingMinutes = useClockValue((now) =>
    Math.max(0, Math.ceil((Date.parse(deadline) - now.getTime()) / MINUTE_MS)),
  );
  const isExpired = remainingMinutes === 0;

  const wasExpired = useRef(isExpired);
  useEffect(() => {
    if (isExpired && !wasExpired.current) scheduleRefresh();
    wasExpired.current = isExpired;
  }, [isExpired, scheduleRefresh]);

  return {
    label,
    description: `${label} left`,
    remainingMs: remainingMinutes * MINUTE_MS,
    isExpired,
  };
}
