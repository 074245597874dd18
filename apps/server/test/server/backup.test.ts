import { afterAll, expect, test } from "vitest";

import { dumpDatabase, restoreDatabase } from "@dailies/test/dumps";
import { createPaidBooking } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

import { readAllTables } from "./tables";

const original = await startTestServer();
const { production, booking } = await createPaidBooking(original);
await original.drainTasks();

const database = await restoreDatabase(dumpDatabase(original.database));
const restored = await startTestServer({ database });
afterAll(() => Promise.all([original.stop(), restored.stop()]));

test("a restored database has every row of the original", async () => {
  const expectedTables = await readAllTables(original.database);
  expect(expectedTables.bookings).toHaveLength(1);
  expect(await readAllTables(database)).toEqual(expectedTables);
});

test("a session from before the backup reads its paid booking", async () => {
  const { body } = await restored.createClient(production).get(`/bookings/${booking.id}`);
  expect(body).toMatchObject({ status: "paid", totalPence: booking.totalPence });
});

test("the task queue works after a restore", async () => {
  await restored.anonymous.post("/sign-in/codes", { email: "tom@example.com" });
  expect(await restored.readMail("tom@example.com")).toHaveLength(1);
});
