import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

/** A test file opens up to 20 connections, and PostgreSQL allows 100 by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ["{apps,dev,packages}/*/test/**/*.test.{ts,tsx}", "bench/test/**/*.test.ts"],
    // Jest runs the phone's tests.
    exclude: ["apps/native/**", "dev/phone/**"],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
