import { expect, type Page } from "@playwright/test";

import { readScan, uploadBadge } from "@dailies/test/badges";
import { createCrew, createStaff, requireSuccess } from "@dailies/test/fixtures";

import { expectText } from "../support/content";
import { test } from "../support/test";

const BLACK_PIXEL = [0, 0, 0, 255];

let page: Page;

test.beforeEach(async ({ server, openAs }) => {
  await requireSuccess(uploadBadge(await createCrew(server), { document: await readScan() }));
  page = await openAs(await createStaff(server), "/staff");
});

function readCenterPixel(pageIndex: number): Promise<number[]> {
  return page
    .locator("canvas")
    .nth(pageIndex)
    .evaluate((canvas: HTMLCanvasElement) => [
      ...canvas.getContext("2d")!.getImageData(canvas.width / 2, canvas.height / 2, 1, 1).data,
    ]);
}

test("staff see the images of a scanned PDF", async () => {
  expect([await readCenterPixel(0), await readCenterPixel(1)]).toEqual([BLACK_PIXEL, BLACK_PIXEL]);
});

test("staff see the first five pages of a longer PDF", async () => {
  await expectText(page, "These are the first 5 of 6 pages.");
  await expect(page.locator("canvas")).toHaveCount(5);
});
