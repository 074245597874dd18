import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { runMaintenance } from "@dailies/dev-server/database";
import { createTestDatabase } from "@dailies/test/database";
import { createOfferedPencil, createPaidBooking, requireSuccess } from "@dailies/test/fixtures";
import { startTestServer, type TestServer } from "@dailies/test/server";

const CLOCK_CHANGE_DATES = ["2027-03-28", "2027-10-31"];

describe.each([
  { serverZone: "America/Los_Angeles", databaseZone: "Pacific/Auckland" },
  { serverZone: "Pacific/Auckland", databaseZone: "America/Los_Angeles" },
])(
  "with the server in $serverZone and the database in $databaseZone",
  ({ serverZone, databaseZone }) => {
    let server: TestServer;
    let scenario: Awaited<ReturnType<typeof createPaidBooking>>;

    beforeAll(async () => {
      vi.stubEnv("TZ", serverZone);
      const database = await createTestDatabase();
      const databaseName = new URL(database.url).pathname.slice(1);
      await runMaintenance(database.url, (client) =>
        client.query(`alter database ${databaseName} set timezone = '${databaseZone}'`),
      );
      server = await startTestServer({ database });
      scenario = await createPaidBooking(server, { jobInput: { dates: CLOCK_CHANGE_DATES } });
    });
    afterAll(async () => {
      await server.stop();
      vi.unstubAllEnvs();
    });

    test("a booking keeps the dates on which the clocks change", () => {
      expect(scenario.booking.pencil.dates).toEqual(CLOCK_CHANGE_DATES);
    });

    test("the calendar shows exactly those dates as booked", async () => {
      const { items } = await requireSuccess(
        scenario.crew.get("/calendar?from=2027-03-01&to=2027-11-30"),
      );
      const bookedDays = items.filter((day: any) => day.state === "booked");
      expect(bookedDays.map((day: any) => day.date)).toEqual(CLOCK_CHANGE_DATES);
    });

    test("the calendar feed has an event on each of those dates", async () => {
      const { feedUrl } = await requireSuccess(scenario.crew.put("/diary/feed"));
      const feed = await requireSuccess<string>(server.anonymous.get(feedUrl));
      expect(feed.match(/(?<=DTSTART;VALUE=DATE:)\d+/g)).toEqual(["20270328", "20271031"]);
    });

    test("a pencil for 31 October expires at the London midnight that starts it", async () => {
      await server.setClock("2027-10-30T12:00:00Z");
      const { pencil } = await createOfferedPencil(server, { jobInput: { dates: ["2027-10-31"] } });
      expect(pencil.expiresAt).toBe("2027-10-30T23:00:00.000Z");
    });
  },
);
