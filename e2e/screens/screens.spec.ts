import { expect, type Page } from "@playwright/test";

import { expectAccessible } from "../support/accessibility";
import type { Surface } from "../support/surfaces";
import { SCREENS_BY_GROUP } from "./catalogue/catalogue";
import type { Screen } from "./catalogue/screen";
import { expectNoOverflow, expectNoRawValues } from "./checks";
import { getOutputPath } from "./output";
import { resizeWindow, saveScreenshot } from "./screenshots";
import { type State, STATES, waitForData } from "./states";
import { test } from "./test";

const WINDOW_SIZES = [
  { width: 360, height: 740 },
  { width: 768, height: 1024 },
  { width: 1440, height: 900 },
];

/** One width for each layout, because axe costs more than every other check together. */
const AXE_WIDTHS: Record<Surface, number[]> = { website: [360, 1440], phone: [360] };

/** Chromium logs each failed request, and React each error that a boundary catches. */
const REQUEST_LOG_PATTERN = /Failed to load resource|net::ERR_INTERNET_DISCONNECTED|^ApiError/;

async function checkEachSize(page: Page, surface: Surface, title: string): Promise<void> {
  for (const size of WINDOW_SIZES) {
    await resizeWindow(page, size);
    if (AXE_WIDTHS[surface].includes(size.width)) {
      await expectAccessible(page, `width ${size.width}`);
    }
    await expectNoOverflow(page);
    await saveScreenshot(page, getOutputPath(surface, `${title}-${size.width}.png`));
  }
}

function defineTest(groupName: string, screen: Screen, state: State): void {
  const title = `${groupName}/${screen.name}/${state.name}`;
  const tag = screen.surface ? `@${screen.surface}-only` : [];

  test(title, { tag }, async ({ surface, getDeployment }) => {
    const { site, device, users, ids } = await getDeployment(state.getDatasetName(screen));
    const { page, consoleErrors } = device;
    await site.prepareStorage(page, screen.user ? users[screen.user]! : null);

    await state.open(
      page,
      screen.path.replace(/:(\w+)/g, (_, name) => ids[name]!),
    );
    if (screen.openDialog) {
      await screen.openDialog(page);
      await waitForData(page);
    }

    await checkEachSize(page, surface, title);
    await expectNoRawValues(page);
    expect(consoleErrors.filter((text) => !REQUEST_LOG_PATTERN.test(text))).toEqual([]);
  });
}

// Ordered by state, so that a worker seldom has to start another dataset.
for (const state of STATES) {
  for (const [groupName, screens] of Object.entries(SCREENS_BY_GROUP)) {
    for (const screen of screens.filter(state.appliesTo)) defineTest(groupName, screen, state);
  }
}
