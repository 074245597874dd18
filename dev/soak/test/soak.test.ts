import { afterAll, beforeAll, expect, test } from "vitest";

import type { Cleanup } from "../src/cluster/cluster";
import { FAULTS } from "../src/faults/registry";
import { INVARIANTS } from "../src/invariants/registry";
import { runCleanups, runSoak, type SoakResult } from "../src/run-soak";
import { CORRUPTIONS } from "./corruptions";

const RUN_TIMEOUT_MS = 300_000;

const FAULT_NAMES = [
  "Kill the caller after the provider captures a payment",
  "Kill the caller before the provider voids a payment",
  "Cut the database connections",
  "Stop the mail server",
  "Time out after the provider refunds a payment",
  "Drop callbacks",
];

const cleanups: Cleanup[] = [];
let result: SoakResult;

beforeAll(async () => {
  const faults = FAULTS.filter(({ name }) => FAULT_NAMES.includes(name));
  result = await runSoak({ seed: 1, operationCount: 400, userCount: 20, faults }, cleanups);
}, RUN_TIMEOUT_MS);
afterAll(() => runCleanups(cleanups));

test("a short run injects each requested fault", () => {
  expect(result.faultNames).toEqual(FAULT_NAMES);
});

test("a short run has no violation", () => {
  expect(result.violations).toEqual([]);
});

// The run continues until a capture, a void and a refund have each triggered their fault.
test.each([
  "jobs: draft -> open",
  "pencil.offer",
  "pencils: offered -> held",
  "payments: open -> capturing",
  "payments: capturing -> captured",
  "pencils: held -> booked",
  "bookings: awaiting_payment -> paid",
  "payments: voiding -> voided",
  "payments: captured -> refunding",
])("a short run counts the transition %s", (transition) => {
  expect(result.transitionCounts.get(transition)).toBeGreaterThan(0);
});

test.each(Object.entries(INVARIANTS))("corrupt data breaks the rule: %s", async (rule, query) => {
  const corruption = CORRUPTIONS[rule as keyof typeof INVARIANTS];
  const client = await result.pool.connect();
  try {
    await client.query(`begin; ${corruption}`);
    expect((await client.query(query)).rows).not.toEqual([]);
  } finally {
    await client.query("rollback");
    client.release();
  }
});
