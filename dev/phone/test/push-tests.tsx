import { randomUUID } from "node:crypto";

import { describe, expect, jest, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createInMemoryPushNotifications,
  type InMemoryPushOptions,
} from "../src/in-memory/push-notifications";
import { pressButton, renderApp, restartApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { tokens, ids } = readTestData();
const HOME_PROMPT = "Be the first to hear";

/** Records each `PUT /alert-prefs` body instead of changing the shared test data. */
function createPushDevice(options: InMemoryPushOptions = { permission: "requestable" }) {
  const savePrefs = jest.fn();
  const pushNotifications = createInMemoryPushNotifications(options);
  const device = createTestDevice(tokens.crew, {
    pushNotifications,
    async fetch(request, init) {
      if (request.method !== "PUT") return fetch(request, init);
      savePrefs(await request.json());
      return Response.json({});
    },
  });
  return { device, pushNotifications, savePrefs };
}

function buildPushData(userId: string) {
  return { notificationId: randomUUID(), userId, path: "/notifications" };
}

function queryTargetHeading() {
  return screen.queryByRole("heading", { name: "Notifications" });
}

describe("registration", () => {
  test("allowing notifications from Home registers the token", async () => {
    const { device, savePrefs } = createPushDevice({ permission: "requestable", token: "first" });
    renderApp(device, "/home");
    await pressButton("Allow notifications");
    await waitFor(() => expect(savePrefs.mock.calls).toEqual([[{ pushToken: "first" }]]));
  });

  test("a replacement token is registered", async () => {
    const { device, pushNotifications, savePrefs } = createPushDevice({ permission: "granted" });
    renderApp(device, "/notifications");
    await waitFor(() => expect(savePrefs).toHaveBeenCalled());
    act(() => pushNotifications.rotateToken("second"));
    await waitFor(() => expect(savePrefs).toHaveBeenLastCalledWith({ pushToken: "second" }));
  });

  test("a denied permission removes the token and shows a note", async () => {
    const { device, savePrefs } = createPushDevice({
      permission: "requestable",
      promptAnswer: "denied",
    });
    renderApp(device, "/settings");
    await pressButton("Allow notifications");
    await screen.findByText(/off in this phone’s settings, so alerts show only in the app/);
    await waitFor(() => expect(savePrefs.mock.calls).toEqual([[{ pushToken: null }]]));
  });

  test("a build that cannot get a token shows a note", async () => {
    const { device, savePrefs } = createPushDevice({ permission: "granted", token: null });
    renderApp(device, "/settings");
    await screen.findByText(/can’t receive push at the moment/);
    expect(savePrefs).not.toHaveBeenCalled();
  });
});

describe("taps", () => {
  test("a tap opens its screen while the app is running", async () => {
    const { device, pushNotifications } = createPushDevice();
    renderApp(device);
    await screen.findByText(HOME_PROMPT);
    act(() => pushNotifications.tapPush(buildPushData(ids.crewUser)));
    await waitFor(() => expect(queryTargetHeading()).not.toBeNull());
  });

  test("a tap hides a sheet that would cover its screen", async () => {
    const { device, pushNotifications } = createPushDevice();
    renderApp(device, `/bookings/${ids.paidBooking}`);
    await pressButton("Answer the request");
    await screen.findByRole("button", { name: "Close" });
    act(() => pushNotifications.tapPush(buildPushData(ids.crewUser)));
    await waitFor(() => expect(queryTargetHeading()).not.toBeNull());
    expect(screen.queryByLabelText("Close", { includeHiddenElements: true })).toBeNull();
  });

  test("a tap that launches the app opens its screen on that launch only", async () => {
    const { device, pushNotifications } = createPushDevice();
    pushNotifications.tapPush(buildPushData(ids.crewUser));
    renderApp(device);
    await waitFor(() => expect(queryTargetHeading()).not.toBeNull());

    restartApp(device, "/");
    await screen.findByText(HOME_PROMPT);
    expect(queryTargetHeading()).toBeNull();
  });

  test("a push that was sent to another user opens nothing", async () => {
    const { device, pushNotifications } = createPushDevice();
    pushNotifications.tapPush(buildPushData(randomUUID()));
    renderApp(device);
    await screen.findByText(HOME_PROMPT);
    expect(queryTargetHeading()).toBeNull();
  });
});
