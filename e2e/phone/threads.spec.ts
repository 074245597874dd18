import { expect } from "@playwright/test";

import { completeProviderPage, CREW_PHONE, createOpenCheckout } from "@dailies/test/fixtures";
import { createThread, listMessageTexts } from "@dailies/test/threads";

import { pressButton } from "../support/controls";
import { test } from "../support/test";
import { sendMessage } from "../support/threads";

const SURFACE_PAIRS = [
  ["phone", "website"],
  ["website", "phone"],
] as const;

for (const [crewSurface, productionSurface] of SURFACE_PAIRS) {
  test.describe(`crew on the ${crewSurface}, production on the ${productionSurface}`, () => {
    test("contact details are hidden until the booking is paid", async ({ server, openAs }) => {
      const { crew, production, pencil, checkout } = await createOpenCheckout(server);
      const crewPage = await openAs(crew, `/pencils/${pencil.id}`, { surface: crewSurface });
      const productionPage = await openAs(production, "/inbox", { surface: productionSurface });

      await pressButton(crewPage, "Message");
      await sendMessage(crewPage, `Call me on ${CREW_PHONE}`);
      await expect(crewPage.getByText(/We hid a phone number/)).toBeVisible();
      await productionPage.getByRole("link", { name: /Tom Okafor/ }).click();
      await expect(productionPage.getByRole("textbox", { name: "Write a message" })).toBeVisible();
      await expect(
        productionPage.getByText("Call me on [hidden until booked]").filter({ visible: true }),
      ).toBeVisible();

      await completeProviderPage(server, checkout.url);
      await sendMessage(crewPage, `Now try ${CREW_PHONE}`);
      await expect(
        productionPage.getByText(`Now try ${CREW_PHONE}`).filter({ visible: true }),
      ).toBeVisible();
      await productionPage.goto(`/crew/${crew.userId}`);
      await expect(productionPage.getByText(crew.email)).toBeVisible();
      await expect(productionPage.getByText(CREW_PHONE)).toBeVisible();
    });

    test("messages written offline are delivered once, in order", async ({ server, openAs }) => {
      const { crew, production, thread } = await createThread(server);
      const path = `/threads/${thread.id}`;
      const crewPage = await openAs(crew, path, { surface: crewSurface });
      const productionPage = await openAs(production, path, { surface: productionSurface });
      const queuedTexts = ["Take 1", "Take 2", "Take 3"];
      await expect(crewPage.getByText("No messages yet")).toBeVisible();

      await crewPage.context().setOffline(true);
      await expect(crewPage.getByText(/You’re offline/)).toBeVisible();
      for (const text of queuedTexts) await sendMessage(crewPage, text);
      await expect(crewPage.getByText("Sending when you’re back online")).toHaveCount(3);
      await sendMessage(productionPage, "Are you there?");
      await expect.poll(() => listMessageTexts(crew, thread)).toEqual(["Are you there?"]);

      await crewPage.context().setOffline(false);
      await expect(productionPage.getByText(/^Take \d$/)).toHaveCount(3);
      await expect(crewPage.getByText("Are you there?")).toBeVisible();
      await expect(crewPage.getByText(/^Sending/)).toHaveCount(0);
      expect(await listMessageTexts(crew, thread)).toEqual(["Are you there?", ...queuedTexts]);
    });
  });
}
