import { execFileSync } from "node:child_process";

import { afterAll, expect, test } from "vitest";

import { createUnmigratedDatabase } from "@dailies/test/database";
import { createPaidBooking } from "@dailies/test/fixtures";
import { startTestServer, type TestServer } from "@dailies/test/server";

const original = await startTestServer();
const { production, booking } = await createPaidBooking(original);
await original.drainTasks();

// The commands are those in docs/operating.md.
const database = await createUnmigratedDatabase();
const dump = execFileSync("pg_dump", ["--format=custom", original.database.url], {
  maxBuffer: Infinity,
});
execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", database.url], {
  input: dump,
});
const restored = await startTestServer({ database });
afterAll(() => Promise.all([original.stop(), restored.stop()]));

async function readAllTables(server: TestServer) {
  const rowsByTable: Record<string, unknown[]> = {};
  const tables = await server.query("select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of tables) {
    rowsByTable[tablename] = await server.query(
      `select entry::text from "${tablename}" entry order by 1`,
    );
  }
  return rowsByTable;
}

test("a restored database has every row of the original", async () => {
  const expectedTables = await readAllTables(original);
  expect(expectedTables.bookings).toHaveLength(1);
  expect(await readAllTables(restored)).toEqual(expectedTables);
});

test("a session from before the backup reads its paid booking", async () => {
  const { body } = await restored.createClient(production).get(`/bookings/${booking.id}`);
  expect(body).toMatchObject({ status: "paid", totalPence: booking.totalPence });
});

test("the task queue works after a restore", async () => {
  await restored.anonymous.post("/sign-in/codes", { email: "tom@example.com" });
  expect(await restored.readMail("tom@example.com")).toHaveLength(1);
});
