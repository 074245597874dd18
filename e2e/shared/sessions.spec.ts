import { expect } from "@playwright/test";

import { createCrew } from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { pressButton } from "../support/controls";
import { test } from "../support/test";

test("a lost device is signed out from Settings", async ({ server, openAs }) => {
  const crew = await createCrew(server);
  const lostDevice = await server.signIn(crew.email);
  const page = await openAs(crew, "/settings");

  await pressButton(page, "Sign out other devices");
  await pressButton(page, "Sign them out");

  await expectText(page, "Your other devices are signed out");
  expect((await lostDevice.get("/me")).status).toBe(401);
});
