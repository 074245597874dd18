import { afterEach, expect, jest, test } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";

import { CountdownRing } from "@/components/ui/countdown-ring";
import { DeviceContext } from "@/device/device";
import { SessionProvider } from "@/sessions/session-provider";
import type { Fetch } from "@dailies/client/http/timeout";

import { renderApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

// These tests have their own file, because a later test would wait on a timer that they faked.

const { tokens } = readTestData();

afterEach(() => void jest.useRealTimers());

test("a request without a response shows the retry row after 15 seconds", async () => {
  jest.useFakeTimers();
  const waitForAbort: Fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  renderApp(createTestDevice(tokens.crew, { fetch: waitForAbort }));
  await screen.findByLabelText("Loading");

  await act(() => jest.advanceTimersByTimeAsync(14_000));
  expect(screen.queryByText("Try again")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(1100));
  expect(screen.getByText("Try again")).toBeTruthy();
});

test("the countdown is correct after an hour in the background", () => {
  jest.useFakeTimers({ now: new Date("2027-03-01T09:30:00Z") });
  render(
    <DeviceContext value={createTestDevice(null)}>
      <SessionProvider>
        <CountdownRing start="2027-03-01T09:00:00Z" deadline="2027-03-02T09:00:00Z" />
      </SessionProvider>
    </DeviceContext>,
  );
  expect(screen.getByText("23 h")).toBeTruthy();

  // No timer fires while the app is suspended.
  jest.setSystemTime(new Date("2027-03-01T10:30:00Z"));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText("22 h")).toBeTruthy();
});
