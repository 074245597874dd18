import { afterAll, expect, test } from "vitest";

import { PENCIL_STATUSES } from "@dailies/rules/pencils";
import { startTestServer } from "@dailies/test/server";

import { seedDemo } from "../src/demo/seed";

const server = await startTestServer();
afterAll(() => server.stop());
await seedDemo(server.context, server.clock);

test("the demo data has a pencil in every state", async () => {
  const rows = await server.query("select distinct status from pencils");
  expect(new Set(rows.map((row) => row.status))).toEqual(new Set(PENCIL_STATUSES));
});

test.each(["endsBefore", "endsFrom"])(
  "the demo crew login has a paid booking for %s=today",
  async (filter) => {
    const crew = await server.signIn("tom@example.com");
    const { body } = await crew.get(`/bookings?${filter}=2027-02-15`);
    expect(body.items).toContainEqual(expect.objectContaining({ status: "paid" }));
  },
);

test("a second run adds nothing", async () => {
  const jobsBefore = await server.query("select id from jobs order by id");
  expect(await seedDemo(server.context, server.clock)).toBe(false);
  expect(await server.query("select id from jobs order by id")).toEqual(jobsBefore);
});
