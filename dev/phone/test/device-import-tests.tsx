import { afterEach, expect, test } from "@jest/globals";
import { cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { readDeviceSelection } from "@/calendar-sources/device-import";
import type { Diary } from "@dailies/api/types.gen";

import { createInMemoryDeviceCalendar } from "../src/in-memory/device-calendar";
import { pressButton, renderApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { serverUrl, tokens } = readTestData();
/** Each preset stores its sources in its own account. */
const token = Platform.OS === "ios" ? tokens.iosCrew : tokens.androidCrew;
const headers = { authorization: `Bearer ${token}` };

async function listSources() {
  const diary: Diary = await (await fetch(`${serverUrl}/api/v1/diary`, { headers })).json();
  return diary.sources;
}

async function deleteSources() {
  for (const { id } of await listSources()) {
    await fetch(`${serverUrl}/api/v1/calendar/sources/${id}`, { method: "DELETE", headers });
  }
}

/** Chooses a calendar with three busy days on the phone, then closes the app. */
async function chooseWorkCalendar() {
  const occurrences = [{ isFree: false, from: "2028-06-05", to: "2028-06-07" }];
  const deviceCalendar = createInMemoryDeviceCalendar([
    { id: "work", title: "Work", accountName: "iCloud", occurrences },
    {
      id: "family",
      title: "Family",
      accountName: "iCloud",
      occurrences: [{ isFree: false, from: "2028-07-01", to: "2028-07-01" }],
    },
  ]);
  const device = createTestDevice(token, { deviceCalendar });
  renderApp(device, "/diary/phone-calendars");
  fireEvent.press(await screen.findByRole("checkbox", { name: "Work" }));
  await pressButton("Use these calendars");
  // With no screen to go back to, a successful save opens Home.
  await screen.findByText("You’re free today");
  screen.unmount();
  return { device, occurrences };
}

afterEach(async () => {
  // This hook runs before the automatic cleanup, and a mounted app would update outside `act`.
  await cleanupAsync();
  await deleteSources();
});

test("only the chosen calendar's dates are stored", async () => {
  await chooseWorkCalendar();

  expect(await listSources()).toMatchObject([{ kind: "device", dayCount: 3 }]);
});

test("the next start frees the days of a deleted event", async () => {
  const { device, occurrences } = await chooseWorkCalendar();

  occurrences.pop();
  renderApp(device, "/diary/calendars");

  await waitFor(async () => expect(await listSources()).toMatchObject([{ dayCount: 0 }]));
});

test("a source that was removed elsewhere clears the selection", async () => {
  const { device } = await chooseWorkCalendar();

  await deleteSources();
  renderApp(device, "/diary/calendars");

  await waitFor(() => expect(readDeviceSelection(device)).toBeNull());
});
