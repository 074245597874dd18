import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Device } from "@/device/device";
import { DISCARD_CHANGES_CONFIRMATION } from "@dailies/client/confirmation";

import { pressButton, renderApp } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { ids, tokens } = readTestData();
const NEW_DATE_LABEL = "Monday 29 March";

/** Picks a new date for the shoot, and returns the confirmation dialog, which the user declines. */
async function pickNewDate() {
  const confirm = jest.fn<Device["dialogs"]["confirm"]>(async () => false);
  const device = createTestDevice(tokens.production, {
    dialogs: { confirm },
    // Answers the move locally, because other tests share the shoot.
    fetch: async (request, init) =>
      request.url.endsWith("/move") ? Response.json({ results: [] }) : fetch(request, init),
  });
  renderApp(device, `/shoots/${ids.shoot}/move`);
  fireEvent.press(await screen.findByLabelText(NEW_DATE_LABEL));
  return confirm;
}

test("leaving asks before it discards the picked dates", async () => {
  const confirm = await pickNewDate();

  await pressButton("Back");

  await waitFor(() => expect(confirm).toHaveBeenCalledWith(DISCARD_CHANGES_CONFIRMATION));
  expect(screen.getByRole("checkbox", { name: NEW_DATE_LABEL, checked: true })).toBeTruthy();
});

test("leaving after the move asks nothing", async () => {
  const confirm = await pickNewDate();
  fireEvent.press(await screen.findByText("Move and re-offer 1 pencil"));

  fireEvent.press(await screen.findByText("Back to shoot"));

  await screen.findByRole("button", { name: "Manage shoot" });
  expect(confirm).not.toHaveBeenCalled();
});
