import { defineConfig } from "@playwright/test";

import journeyConfig from "../playwright.config";
import type { Surface } from "../support/surfaces";

export default defineConfig<object, { surface: Surface }>({
  ...journeyConfig,
  expect: { timeout: 10_000 },
  use: { ...journeyConfig.use, screenshot: "off" },
  projects: [
    { name: "datasets", testMatch: "datasets.setup.ts", timeout: 900_000 },
    {
      name: "website",
      grepInvert: /@phone-only/,
      dependencies: ["datasets"],
      use: { surface: "website" },
    },
    {
      name: "phone",
      grepInvert: /@website-only/,
      dependencies: ["datasets"],
      use: { surface: "phone" },
    },
  ],
});
