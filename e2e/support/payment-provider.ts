import type { Page } from "@playwright/test";

import { followLink } from "./content";
import { pressButton } from "./controls";
import type { Surface } from "./surfaces";

// The website visits the sandbox's own pages. The phone preview asks for the result in an alert.

export async function submitCard(
  page: Page,
  surface: Surface,
  card: "Successful card" | "Declined card",
): Promise<void> {
  if (surface === "phone") return pressButton(page.getByRole("alertdialog"), card);
  await followLink(page, card);
  await pressButton(page, /^Pay £/);
}

export async function submitOnboarding(page: Page, surface: Surface): Promise<void> {
  if (surface === "website") await followLink(page, "Test bank account");
  await pressButton(page, "Enable payouts");
}
