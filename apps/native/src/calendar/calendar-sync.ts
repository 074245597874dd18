import type { Device } from "@/device/device";
import type { Calendar } from "@dailies/api/types.gen";

import { reconcileEvents } from "./reconcile-events";

const STATUS_KEY = "calendar-sync";

/** "failed" is enabled after an unsuccessful run. "denied" is disabled for lack of permission. */
const SYNC_STATUSES = ["off", "on", "failed", "denied"] as const;
export type SyncStatus = (typeof SYNC_STATUSES)[number];

export type CalendarSync = ReturnType<typeof createCalendarSync>;

export function isSyncEnabled(status: SyncStatus): boolean {
  return status === "on" || status === "failed";
}

export function createCalendarSync({
  deviceCalendar,
  keyValueStore,
  toasts,
}: Pick<Device, "deviceCalendar" | "keyValueStore" | "toasts">) {
  const listeners = new Set<() => void>();
  let lastOperation = Promise.resolve();

  function getStatus(): SyncStatus {
    const storedStatus = keyValueStore.get(STATUS_KEY);
    return SYNC_STATUSES.find((status) => status === storedStatus) ?? "off";
  }

  function setStatus(status: SyncStatus): void {
    keyValueStore.set(STATUS_KEY, status);
    for (const listener of listeners) listener();
  }

  /** Runs one operation at a time, since two that overlap would each create a missing event. */
  function enqueueOperation(operation: () => Promise<void>, onError: () => void): Promise<void> {
    lastOperation = lastOperation.then(operation).catch(onError);
    return lastOperation;
  }

  function reportSettingError(): void {
    toasts.showError("Your phone’s calendar couldn’t be changed.");
  }

  async function enableSync(): Promise<void> {
    setStatus((await deviceCalendar.requestPermission()) ? "on" : "denied");
  }

  async function disableSync(): Promise<void> {
    if (!isSyncEnabled(getStatus())) return;
    if (await deviceCalendar.hasPermission()) await deviceCalendar.deleteCalendar();
    setStatus("off");
  }

  async function syncEvents(calendar: Calendar): Promise<void> {
    if (!isSyncEnabled(getStatus())) return;
    if (!(await deviceCalendar.hasPermission())) return setStatus("denied");
    await reconcileEvents(deviceCalendar, calendar);
    setStatus("on");
  }

  return {
    getStatus,
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Enabling asks for permission. Disabling deletes the device calendar. Never rejects. */
    setEnabled: (isEnabled: boolean) =>
      enqueueOperation(isEnabled ? enableSync : disableSync, reportSettingError),
    syncEvents: (calendar: Calendar) =>
      enqueueOperation(
        () => syncEvents(calendar),
        () => setStatus("failed"),
      ),
  };
}
