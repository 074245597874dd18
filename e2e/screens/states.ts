import { expect, type Page, type Route } from "@playwright/test";

import type { Screen } from "./catalogue/screen";
import type { DatasetName } from "./datasets/datasets";

/** The app keeps a covered screen mounted, under `aria-hidden`. */
const LOADING_SELECTOR =
  ":is([aria-busy=true], [role=progressbar][aria-label=Loading]):not([aria-hidden=true] *)";

/** Matches every API call but the account's, without which no screen opens. */
const SCREEN_DATA_PATTERN = /\/api\/v1\/(?!me$)/;

export interface State {
  name: string;
  appliesTo(screen: Screen): boolean;
  getDatasetName(screen: Screen): DatasetName;
  /** Opens `path`, and resolves once the screen shows this state. */
  open(page: Page, path: string): Promise<void>;
}

function locateLoadingIndicators(page: Page) {
  return page.locator(LOADING_SELECTOR).filter({ visible: true });
}

function loadsData(screen: Screen): boolean {
  return !screen.isStatic && !screen.openDialog;
}

function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, headers: { "access-control-allow-origin": "*" } });
}

export async function waitForData(page: Page): Promise<void> {
  await page.waitForLoadState("networkidle");
  await expect(locateLoadingIndicators(page)).toHaveCount(0);
}

async function openLoaded(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole("heading").last()).toBeAttached();
  await waitForData(page);
}

async function openLoading(page: Page, path: string): Promise<void> {
  // A request stays pending while its handler gives no answer.
  await page.route(SCREEN_DATA_PATTERN, () => {});
  await page.goto(path);
  await expect(locateLoadingIndicators(page).first()).toBeVisible();
}

async function openFailed(page: Page, path: string): Promise<void> {
  await page.route(SCREEN_DATA_PATTERN, failRequest);
  await page.goto(path);
  await expect.soft(page.getByRole("button", { name: "Try again" }).first()).toBeVisible();
  await waitForData(page);
}

async function openOffline(page: Page, path: string): Promise<void> {
  await openLoaded(page, path);
  await page.context().setOffline(true);
  // Regaining focus refetches the screen's data, which now fails.
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
  );
  await expect.soft(page.getByText("You’re offline").first()).toBeVisible();
}

export const STATES: State[] = [
  {
    name: "empty",
    // A call sheet needs a booking, so a shoot without rows has none.
    appliesTo: (screen) => loadsData(screen) && !screen.path.includes(":callSheet"),
    getDatasetName: (screen) => (screen.path.includes(":") ? "minimal" : "empty"),
    open: openLoaded,
  },
  { name: "loading", appliesTo: loadsData, getDatasetName: () => "full", open: openLoading },
  { name: "full", appliesTo: () => true, getDatasetName: () => "full", open: openLoaded },
  {
    name: "overfull",
    appliesTo: (screen) => screen.user !== undefined,
    getDatasetName: () => "overfull",
    open: openLoaded,
  },
  { name: "failed", appliesTo: loadsData, getDatasetName: () => "full", open: openFailed },
  {
    name: "offline",
    appliesTo: (screen) => !screen.openDialog,
    getDatasetName: () => "full",
    open: openOffline,
  },
];
