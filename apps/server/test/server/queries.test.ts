import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { afterAll, describe, expect, test, vi } from "vitest";

import { createDatabase, type Database } from "@dailies/db/client";
import { type Bindings, definePreparedQuery } from "@dailies/db/prepared";
import { getJobRow } from "@dailies/db/queries/jobs";
import { insertJobAlerts } from "@dailies/db/queries/notifications";
import { createCrew, createJob, createProduction } from "@dailies/test/fixtures";
import { startTestServer } from "@dailies/test/server";

const server = await startTestServer();
afterAll(() => server.stop());
const db = createDatabase(server.pool);

interface SeriesQuery {
  range: { from: number; to?: number };
  isDescending: boolean;
}

function selectSeries(database: Database, { range, isDescending }: Bindings<SeriesQuery>) {
  return database
    .select({ value: sql<number>`value` })
    .from(sql`generate_series(${range.from}::integer, ${range.to ?? range.from}::integer) as value`)
    .orderBy(isDescending ? sql`value desc` : sql`value`);
}

describe("a prepared query", () => {
  const oneToTwo = { range: { from: 1, to: 2 }, isDescending: false };

  test("is built once and binds each call's values", async () => {
    const build = vi.fn(selectSeries);
    const querySeries = definePreparedQuery(build);
    await querySeries(db, oneToTwo);

    const rows = await querySeries(db, { ...oneToTwo, range: { from: 8, to: 9 } });

    expect(rows).toEqual([{ value: 8 }, { value: 9 }]);
    expect(build).toHaveBeenCalledOnce();
  });

  test("uses another statement when a boolean differs", async () => {
    const querySeries = definePreparedQuery(selectSeries);
    await querySeries(db, oneToTwo);

    expect(await querySeries(db, { ...oneToTwo, isDescending: true })).toEqual([
      { value: 2 },
      { value: 1 },
    ]);
  });

  test("uses another statement when a value is absent", async () => {
    const querySeries = definePreparedQuery(selectSeries);
    await querySeries(db, oneToTwo);

    expect(await querySeries(db, { ...oneToTwo, range: { from: 5 } })).toEqual([{ value: 5 }]);
  });

  test("runs in the transaction that it is given", async () => {
    const queryReadOnly = definePreparedQuery((database) =>
      database
        .select({ value: sql<string>`value` })
        .from(sql`current_setting('transaction_read_only') as value`),
    );
    await queryReadOnly(db, {});

    const rows = await db.transaction((tx) => queryReadOnly(tx, {}), { accessMode: "read only" });

    expect(rows).toEqual([{ value: "on" }]);
  });
});

test("repeating a job's alerts in a transaction alerts nobody twice", async () => {
  const crew = await createCrew(server);
  const { id: jobId } = await createJob(await createProduction(server), { status: "draft" });
  const job = await getJobRow(db, jobId);
  const notificationId = randomUUID();
  const storeAlerts = () =>
    db.transaction((tx) => insertJobAlerts(tx, notificationId, job, job.createdAt));

  expect(await storeAlerts()).toEqual([crew.userId]);
  expect(await storeAlerts()).toEqual([]);
});
