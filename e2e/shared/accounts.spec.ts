import { expect } from "@playwright/test";

import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("a new production goes from the role choice to company setup", async ({ server, openAs }) => {
  const page = await openAs(await server.signIn(), "/home");

  await page.getByRole("radio", { name: "I’m hiring crew" }).click();
  await pressButton(page, "Continue");

  await expect(page).toHaveURL("/company");
});
