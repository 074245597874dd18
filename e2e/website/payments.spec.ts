import { expect } from "@playwright/test";

import { createHeldPencil } from "@dailies/test/fixtures";

import { test } from "../support/test";

test("Pay cannot be pressed again while the card page loads", async ({ server, openAs }) => {
  const { production, pencil } = await createHeldPencil(server);
  const page = await openAs(production, `/pencils/${pencil.id}/pay`);
  const payButton = page.getByRole("button", { name: "Pay £880.00" });
  // A 204 leaves the current page on screen, as a slow navigation does.
  await page.route("**/*", (route) =>
    route.request().isNavigationRequest() ? route.fulfill({ status: 204 }) : route.fallback(),
  );

  await Promise.all([
    page.waitForRequest((request) => request.isNavigationRequest()),
    payButton.click(),
  ]);

  await expect(payButton).toBeDisabled();
});
