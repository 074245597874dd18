import { useQuery } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";

import { useSession } from "@/sessions/session";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";

import { isSyncEnabled, type SyncStatus } from "./calendar-sync";

export function useSyncStatus(): SyncStatus {
  const { calendarSync } = useSession();
  return useSyncExternalStore(calendarSync.subscribe, calendarSync.getStatus);
}

/** While sync is enabled, reconciles the device calendar after every fetch of the server's. */
export function useCalendarSync(): void {
  const { calendarSync, client } = useSession();
  const isEnabled = isSyncEnabled(useSyncStatus());
  const { data: calendar, isFetching } = useQuery({
    ...getRollingCalendarQuery(client),
    enabled: isEnabled,
  });

  useEffect(() => {
    if (isEnabled && calendar && !isFetching) void calendarSync.syncEvents(calendar);
  }, [calendarSync, isEnabled, calendar, isFetching]);
}
