import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import { useDevice } from "@/device/device";
import { useClient } from "@dailies/client/context";
import { useIsOnline } from "@dailies/client/http/use-is-online";

import { refreshDeviceImport } from "./device-import";

/** Refreshes the chosen calendars at start-up, on reconnection and on each return to the app. */
export function useDeviceImport(): void {
  const client = useClient();
  const device = useDevice();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    // The next trigger retries a failure, and Linked calendars shows the time of the last success.
    const refreshImport = () => void refreshDeviceImport(client, device).catch(() => {});
    refreshImport();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") refreshImport();
    });
    return () => subscription.remove();
  }, [client, device, isOnline]);
}

/** The query's data is null while calendar permission is not granted. */
export function useOtherCalendarsQuery() {
  const { deviceCalendar } = useDevice();
  return useQuery({
    queryKey: ["device", "calendars"],
    queryFn: async () =>
      (await deviceCalendar.hasPermission()) ? deviceCalendar.listOtherCalendars() : null,
  });
}
