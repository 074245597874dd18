import * as z from "zod";

import type { Device } from "@/device/device";
import type { Client } from "@dailies/client/client";
import { hasStatus } from "@dailies/client/http/api-error";
import { readData } from "@dailies/client/http/read-data";
import { findBusyDates, getImportRange, selectBusyDates } from "@dailies/rules/calendar-sources";
import { toLondonDate } from "@dailies/rules/london-time";

const SELECTION_KEY = "calendar-import";
/** An account has one source of this name, so the last device to save a selection owns it. */
const SOURCE_NAME = "Phone calendars";

type ImportDevice = Pick<Device, "deviceCalendar" | "keyValueStore">;

export const DeviceSelection = z.object({
  calendarIds: z.array(z.string()).min(1, "Choose at least one calendar."),
  includesFreeEvents: z.boolean(),
});
type DeviceSelection = z.infer<typeof DeviceSelection>;

const StoredSelection = DeviceSelection.extend({ sourceId: z.string() });

export function readDeviceSelection({ keyValueStore }: ImportDevice) {
  const json = keyValueStore.get(SELECTION_KEY);
  return json === null ? null : StoredSelection.parse(JSON.parse(json));
}

/** Only dates leave the device. Returns null if a chosen calendar cannot be read. */
async function readBusyDates({ clock }: Client, device: ImportDevice, selection: DeviceSelection) {
  const range = getImportRange(toLondonDate(clock.now()));
  const occurrences = await device.deviceCalendar.listOccurrences(selection.calendarIds, range);
  if (occurrences === null) return null;
  return selectBusyDates(findBusyDates(occurrences, range), selection.includesFreeEvents);
}

export async function saveDeviceSelection(
  client: Client,
  device: ImportDevice,
  selection: DeviceSelection,
): Promise<void> {
  const dates = (await readBusyDates(client, device, selection)) ?? [];
  const source = await readData(
    client.http.POST("/calendar/sources", { body: { kind: "device", name: SOURCE_NAME, dates } }),
  );
  device.keyValueStore.set(SELECTION_KEY, JSON.stringify({ ...selection, sourceId: source.id }));
}

/** Sends the chosen calendars' dates. If they cannot be read, the server keeps the previous ones. */
export async function refreshDeviceImport(client: Client, device: ImportDevice): Promise<void> {
  const selection = readDeviceSelection(device);
  if (!selection || !(await device.deviceCalendar.hasPermission())) return;
  const dates = await readBusyDates(client, device, selection);
  if (dates === null) return;

  try {
    const params = { path: { id: selection.sourceId } };
    await client.http.PUT("/calendar/sources/{id}", { params, body: { dates } });
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
    // The source was removed. A selection that was saved during the request has a new source.
    const isCurrent = readDeviceSelection(device)?.sourceId === selection.sourceId;
    if (isCurrent) device.keyValueStore.delete(SELECTION_KEY);
  }
}
