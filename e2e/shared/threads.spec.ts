import { expect } from "@playwright/test";

import { createCrew, createJob, createProduction } from "@dailies/test/fixtures";
import { createThread, listMessageTexts, sendMessages } from "@dailies/test/threads";

import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";
import { sendMessage } from "../support/threads";

test("the Inbox counts unread messages until their thread is opened", async ({
  server,
  surface,
  openAs,
}) => {
  const { crew, production, thread } = await createThread(server);
  const page = await openAs(crew, "/inbox");
  const inboxItem = page.getByRole(surface === "phone" ? "tab" : "link", { name: /^Inbox/ });
  await expect(page.getByText("No messages yet")).toBeVisible();

  await sendMessages(server, production, thread, "Hello", "Call time is 07:30");
  await expect(inboxItem).toHaveAccessibleName("Inbox 2 unread");
  if (surface === "website") await checkScreen(page, "inbox");

  await page.getByRole("link", { name: /Northlight/ }).click();
  await expect(page.getByText("Hello", { exact: true })).toBeVisible();
  await page.goBack();
  await expect(inboxItem).toHaveAccessibleName("Inbox");
});

test("a production starts a thread from a profile by choosing a job", async ({
  server,
  openAs,
}) => {
  const crew = await createCrew(server);
  const production = await createProduction(server);
  await createJob(production);
  const page = await openAs(production, `/crew/${crew.userId}`);

  await pressButton(page, "Message");
  await page.getByText("Brand film").filter({ visible: true }).click();
  await sendMessage(page, "Are you free?");

  await expect
    .poll(async () => (await crew.get("/threads")).body.items)
    .toMatchObject([{ lastMessage: { text: "Are you free?" } }]);
});

test("crew accept the pencil inside the thread", async ({ server, surface, openAs }) => {
  const { crew, thread } = await createThread(server);
  const page = await openAs(crew, `/threads/${thread.id}`);

  if (surface === "phone") await page.getByRole("radio", { name: "Pencil" }).click();
  await pressButton(page, "Accept hold");

  await expect(page.getByRole("heading", { name: /^Held until/ })).toBeVisible();
});

test("refused messages can be retried or discarded", async ({ server, openAs }) => {
  const { crew, production, thread } = await createThread(server);
  const setSuspendedAt = (suspendedAt: Date | null) =>
    server.query("update users set suspended_at = $1 where id = $2", [suspendedAt, crew.userId]);
  const page = await openAs(production, `/threads/${thread.id}`);
  await expect(page.getByText("No messages yet")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await sendMessage(page, "Hello");
  await sendMessage(page, "Hello");
  await setSuspendedAt(new Date());
  await page.context().setOffline(false);
  const failures = page.getByText("Not sent. This account can no longer receive messages.");
  await expect(failures).toHaveCount(2);

  await setSuspendedAt(null);
  await page.getByRole("button", { name: "Discard" }).first().click();
  await pressButton(page, "Retry");

  await expect(failures).toHaveCount(0);
  await expect.poll(() => listMessageTexts(crew, thread)).toEqual(["Hello"]);
});
