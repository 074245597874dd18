import { expect, jest, test } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";

import { DatePicker } from "@/components/ui/date-picker";
import { DeviceContext } from "@/device/device";
import { createClient } from "@dailies/client/client";
import { ClientProvider } from "@dailies/client/context";

import { createTestDevice } from "./support/test-device";

/** Years before the device's time. */
const SERVER_TIME = new Date("2020-06-15T09:00:00Z");

function renderDatePicker(defaultMonth?: string) {
  const device = createTestDevice(null);
  const client = createClient({
    baseUrl: "",
    openLiveTransport: device.openLiveTransport,
    onUnauthorized: jest.fn(),
  });
  render(
    <DeviceContext value={device}>
      <ClientProvider client={client}>
        <DatePicker value={[]} onChange={jest.fn()} defaultMonth={defaultMonth} />
      </ClientProvider>
    </DeviceContext>,
  );
  return client;
}

test("the date picker moves to the server's month when the device's date is wrong", () => {
  const { clock } = renderDatePicker();

  act(() => clock.setTime(SERVER_TIME));

  expect(screen.getByText("June 2020")).toBeTruthy();
});

test("the date picker stays on defaultMonth when the server's time arrives", () => {
  const { clock } = renderDatePicker("2020-09-01");

  act(() => clock.setTime(SERVER_TIME));

  expect(screen.getByText("September 2020")).toBeTruthy();
});
