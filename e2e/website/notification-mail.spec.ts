import { expect } from "@playwright/test";

import { createOfferedPencil } from "@dailies/test/fixtures";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a notification mail's button opens the screen where the user acts", async ({
  server,
  openAs,
}) => {
  const { crew } = await createOfferedPencil(server);
  const [mail] = await server.readMail(crew.email);
  const page = await openAs(crew, "about:blank");
  await page.setContent(mail!.html);
  await checkScreen(page, "notification-mail");

  await page.getByRole("link", { name: "Answer the pencil" }).click();

  await expect(page.getByRole("button", { name: "Accept hold" })).toBeVisible();
});

test("a signed-out reader unsubscribes from a mail's footer", async ({ server, openAs }) => {
  const { crew } = await createOfferedPencil(server);
  const [mail] = await server.readMail(crew.email);
  const page = await openAs(null, "about:blank");
  await page.setContent(mail!.html);

  await page.getByRole("link", { name: "Unsubscribe" }).click();
  await expect(page.getByRole("heading", { name: "Stop these e-mails?" })).toBeVisible();
  await checkScreen(page, "unsubscribe");
  await pressButton(page, "Unsubscribe");
  await expect(page.getByText("We will no longer e-mail you about pencils.")).toBeVisible();
  await checkScreen(page, "unsubscribed");

  await createOfferedPencil(server, { crew });
  expect(await server.readMail(crew.email)).toHaveLength(1);
});
