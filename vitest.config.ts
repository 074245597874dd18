import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps,dev,packages}/*/test/**/*.test.{ts,tsx}", "{bench,e2e}/test/**/*.test.ts"],
    // Jest runs the phone's tests.
    exclude: ["apps/native/**", "dev/phone/**"],
    // Beside the other suites, two files stay within PostgreSQL's default limit of 100 connections.
    maxWorkers: 2,
    // No test mocks a module, so each worker imports the server once for all of its files.
    isolate: false,
    // The production entry point compiles its schemas too.
    setupFiles: ["zod/compile"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
  },
});
