import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./support/chromium";
import type { Surface } from "./support/surfaces";

const V8_FLAGS = [
  // Optimised code saves less CPU than compiling it takes.
  "--no-turbofan",
  "--no-maglev",
  // The next test loads the same scripts.
  "--no-flush-bytecode",
  // Collecting garbage in one pause takes less CPU, and no test needs smooth frames.
  "--no-incremental-marking",
  "--single-threaded-gc",
];

export default defineConfig<{ surface: Surface }>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    locale: "en-GB",
    // Far from London, so that a date that depends on the device's time zone fails its journey.
    timezoneId: "America/Los_Angeles",
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [`--js-flags=${V8_FLAGS.join(" ")}`],
    },
  },
  projects: [
    // A worker restarts to change project, so each of the two starts on a different one.
    { name: "phone", testMatch: "{shared,phone}/*.spec.ts", use: { surface: "phone" }, workers: 1 },
    { name: "website", testMatch: "{shared,website}/*.spec.ts", use: { surface: "website" } },
  ],
});
