import { expect } from "@playwright/test";

import { createThread, listMessageTexts, sendMessages } from "@dailies/test/threads";

import { pressButton } from "../support/controls";
import { test } from "../support/test";
import { sendMessage } from "../support/threads";

test("messages queued in two tabs survive a reload and are sent once", async ({
  server,
  openAs,
}) => {
  const { crew, thread } = await createThread(server);
  const firstTab = await openAs(crew, "/data-credits");
  let isSocketBlocked = true;
  await firstTab
    .context()
    .routeWebSocket(/socket\.io/, (socket) =>
      isSocketBlocked ? socket.close() : socket.connectToServer(),
    );
  const secondTab = await firstTab.context().newPage();
  for (const tab of [firstTab, secondTab]) await tab.goto(`/threads/${thread.id}`);

  for (const [index, tab] of [firstTab, secondTab, firstTab].entries()) {
    await expect(tab.getByText("Sending…")).toHaveCount(index);
    await sendMessage(tab, `Take ${index + 1}`);
  }
  await firstTab.reload();
  await expect(firstTab.getByText("Sending…")).toHaveCount(3);
  isSocketBlocked = false;
  await secondTab.reload();

  for (const tab of [firstTab, secondTab]) {
    await expect(tab.getByText("Sending…")).toHaveCount(0);
    await expect(tab.getByText(/^Take \d$/)).toHaveText(["Take 1", "Take 2", "Take 3"]);
  }
  expect(await listMessageTexts(crew, thread)).toEqual(["Take 1", "Take 2", "Take 3"]);
});

test("a long thread opens at its latest message and loads earlier ones", async ({
  server,
  openAs,
}) => {
  const { crew, production, thread } = await createThread(server);
  const texts = Array.from({ length: 60 }, (_, index) => `Take ${index + 1}`);
  await sendMessages(server, production, thread, ...texts);
  const page = await openAs(crew, `/threads/${thread.id}`);
  await expect(page.getByText("Take 60")).toBeInViewport();

  await pressButton(page, "Show earlier messages");

  await expect(page.getByText(/^Take \d+$/)).toHaveText(texts);
});
