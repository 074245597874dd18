import { createHeldPencil, createOfferedPencil } from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { pressButton } from "../support/controls";
import { checkScreen } from "../support/screens";
import { test } from "../support/test";

test("a counter-offer is re-offered in one press", async ({ server, openAs }) => {
  const { crew, production, pencil } = await createOfferedPencil(server);
  const crewPage = await openAs(crew, `/pencils/${pencil.id}`);
  await pressButton(crewPage, "Suggest changes");
  await crewPage.getByRole("checkbox", { name: "Wednesday 3 March" }).click();
  await crewPage.getByRole("textbox", { name: "Day rate" }).fill("450");
  await checkScreen(crewPage, "counter-offer-form");
  await pressButton(crewPage, "Send suggestion");
  await expectText(crewPage, "You’ve suggested Thu 4 March at £450 a day.");

  const productionPage = await openAs(production, `/pencils/${pencil.id}`);
  await expectText(productionPage, "Tom Okafor can do Thu 4 March at £450 a day.");
  await pressButton(productionPage, "Offer these terms");
  await expectText(productionPage, "£495.00");
});

test("a challenged production asks for more time, and crew extend the pencil", async ({
  server,
  openAs,
}) => {
  const first = await createHeldPencil(server);
  const second = await createHeldPencil(server, { crew: first.crew });
  const secondPage = await openAs(second.production, `/pencils/${second.pencil.id}`);
  await pressButton(secondPage, "Challenge");
  await expectText(secondPage, "have been told to confirm or release");

  const firstPage = await openAs(first.production, `/pencils/${first.pencil.id}`);
  await expectText(firstPage, "Another production is about to book these days.");
  await pressButton(firstPage, "Ask for more time");
  await pressButton(firstPage, "Send request");
  await expectText(firstPage, "You’ve asked for more time, until Wed 17 February");

  const crewPage = await openAs(first.crew, "/home");
  await expectText(crewPage, "Northlight has asked for more time");
  await checkScreen(crewPage, "renewal-request");
  await pressButton(crewPage, "Extend pencil");
  await expectText(firstPage, "Held until Wed 17 February");
});
