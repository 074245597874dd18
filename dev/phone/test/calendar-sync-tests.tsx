import { beforeAll, describe, expect, jest, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createCalendarSync } from "@/calendar/calendar-sync";
import type { Calendar } from "@dailies/api/types.gen";

import { createInMemoryDeviceCalendar } from "../src/in-memory/device-calendar";
import { pressButton, renderApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { serverUrl, tokens } = readTestData();

const BOOKED_EVENT = {
  date: "2027-03-15",
  title: "Northlight: Studio shoot",
  location: "Iver, SL0 0NH",
  notes: "Call time to be confirmed. Added by Dailies.",
};

describe("reconciliation", () => {
  /** March 2027, with three pencilled days and one booked day. */
  let calendar: Calendar;

  beforeAll(async () => {
    const response = await fetch(`${serverUrl}/api/v1/calendar?from=2027-03-01&to=2027-03-31`, {
      headers: { authorization: `Bearer ${tokens.crew}` },
    });
    calendar = await response.json();
  });

  async function createEnabledSync() {
    const deviceCalendar = createInMemoryDeviceCalendar();
    const sync = createCalendarSync(createTestDevice(tokens.crew, { deviceCalendar }));
    await sync.setEnabled(true);
    return { sync, deviceCalendar };
  }

  test("two concurrent runs leave one event for each booked day", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();

    await Promise.all([sync.syncEvents(calendar), sync.syncEvents(calendar)]);

    expect(deviceCalendar.events).toEqual([BOOKED_EVENT]);
  });

  test("duplicate and outdated events are deleted", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    deviceCalendar.events = [
      { ...BOOKED_EVENT },
      { ...BOOKED_EVENT },
      { ...BOOKED_EVENT, title: "Previous title" },
    ];

    await sync.syncEvents(calendar);

    expect(deviceCalendar.events).toEqual([BOOKED_EVENT]);
  });

  test("the event of a day that a refund has freed is deleted", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    await sync.syncEvents(calendar);

    await sync.syncEvents({
      ...calendar,
      items: calendar.items.map((day) => ({ ...day, state: "free", bookingId: null })),
    });

    expect(deviceCalendar.events).toEqual([]);
  });

  test("an event before the calendar's range is kept", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    const pastEvent = { ...BOOKED_EVENT, date: "2026-11-02" };
    deviceCalendar.events = [pastEvent];

    await sync.syncEvents(calendar);

    expect(deviceCalendar.events).toEqual([pastEvent, BOOKED_EVENT]);
  });

  test("a hidden calendar receives no duplicates", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    await sync.syncEvents(calendar);
    deviceCalendar.isHidden = true;

    await sync.syncEvents(calendar);

    expect(deviceCalendar.events).toEqual([BOOKED_EVENT]);
  });

  test("disabling sync between two runs leaves no events", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();

    await Promise.all([
      sync.syncEvents(calendar),
      sync.setEnabled(false),
      sync.syncEvents(calendar),
    ]);

    expect(deviceCalendar.events).toEqual([]);
  });

  test("revoked permission disables sync", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    deviceCalendar.isPermitted = false;

    await sync.syncEvents(calendar);

    expect(sync.getStatus()).toBe("denied");
  });

  test("a failed run is reported until the next run succeeds", async () => {
    const { sync, deviceCalendar } = await createEnabledSync();
    jest.spyOn(deviceCalendar, "createEvent").mockRejectedValueOnce(new Error("Write failed"));

    await sync.syncEvents(calendar);
    expect(sync.getStatus()).toBe("failed");

    await sync.syncEvents(calendar);
    expect(sync.getStatus()).toBe("on");
  });
});

describe("the Settings switch", () => {
  async function enableSync(): Promise<void> {
    fireEvent(await screen.findByLabelText("Sync booked days"), "valueChange", true);
  }

  /** Answers sign-out locally, because other tests share the crew member's session. */
  async function fetchWithoutSignOut(request: Request, init?: RequestInit): Promise<Response> {
    return request.url.endsWith("/sign-out") ? Response.json({}) : fetch(request, init);
  }

  test("signing out removes the synced events", async () => {
    const deviceCalendar = createInMemoryDeviceCalendar();
    renderApp(
      createTestDevice(tokens.crew, { deviceCalendar, fetch: fetchWithoutSignOut }),
      "/settings",
    );
    await enableSync();
    await waitFor(() => expect(deviceCalendar.events).toEqual([BOOKED_EVENT]));

    await pressButton("Sign out");

    await screen.findByText("Sign in or join");
    expect(deviceCalendar.events).toEqual([]);
  });

  test("denied permission leaves the switch off with a note", async () => {
    const deviceCalendar = createInMemoryDeviceCalendar();
    deviceCalendar.isPermitted = false;
    renderApp(createTestDevice(tokens.crew, { deviceCalendar }), "/settings");

    await enableSync();

    await screen.findByText(/isn’t allowed to use your calendar/);
    // The native switch names its state `value` on iOS and `on` on Android.
    const stateProp = Platform.OS === "ios" ? "value" : "on";
    await waitFor(() =>
      expect(screen.getByLabelText("Sync booked days").props[stateProp]).toBe(false),
    );
  });
});
