import { expect } from "@playwright/test";

import { createStaff } from "@dailies/test/fixtures";
import { createReport } from "@dailies/test/moderation";
import { createThread, listMessageTexts, sendMessages } from "@dailies/test/threads";

import { expectText, followLink } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("staff hide a reported message, then suspend and reinstate its sender", async ({
  server,
  openAs,
}) => {
  const { crew, production, thread } = await createThread(server);
  const { message } = await sendMessages(server, production, thread, "Pay the fee or else.");
  await createReport(crew, "message", message.id, "I was never told of a fee.");
  const page = await openAs(await createStaff(server), "/staff/reports");
  await expectText(page, "Pay the fee or else.");
  await checkScreen(page, "staff-reports");

  await pressButton(page, "Hide message");
  await pressButton(page.getByRole("alertdialog"), "Hide");
  await expectText(page, "No open reports");
  expect(await listMessageTexts(crew, thread)).toEqual(["This message was removed by Dailies."]);

  await page.getByRole("tab", { name: "Upheld" }).click();
  await pressButton(page, "Suspend");
  await page.getByLabel("Reason").fill("Threatening messages.");
  await pressButton(page, "Suspend account");
  await expectText(page, "Account suspended");
  expect((await production.get("/me")).body.isSuspended).toBe(true);

  await followLink(page, "People");
  await expect(page.getByRole("list", { name: "People" })).toContainText("Northlight");
  await checkScreen(page, "staff-people");
  await pressButton(page, "Reinstate");
  await pressButton(page.getByRole("alertdialog"), "Reinstate");
  await expectText(page, "Nobody is suspended");
});
