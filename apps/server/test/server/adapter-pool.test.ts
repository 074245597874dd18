import type { EventEmitter } from "node:events";

import type { PoolClient } from "pg";
import { afterAll, expect, test } from "vitest";

import { createLogger } from "@dailies/logger/logger";
import { createTestDatabase } from "@dailies/test/database";

import { createAdapterPool, endAdapterPool } from "../../src/live/adapter-pool";
import { createSocketServer } from "../../src/live/socket-server";

const database = await createTestDatabase();
afterAll(() => database.drop());

function startAdapter() {
  const pool = createAdapterPool(database.url, () => {});
  return { pool, io: createSocketServer(pool, createLogger("silent")) };
}

test("the pool ends when Socket.IO is closed while its adapter is connecting", async () => {
  const { pool, io } = startAdapter();

  await io.sockets.adapter.close();
  await endAdapterPool(pool, io);

  expect(pool.totalCount).toBe(0);
});

test("a connection lost during LISTEN leaves a client free for publishing", async () => {
  const { pool, io } = startAdapter();
  let listenCount = 0;
  pool.on("connect", (client: PoolClient & EventEmitter) => {
    client.on("newListener", (eventName) => {
      if (eventName !== "notification") return;
      listenCount += 1;
      if (listenCount === 1) client.connection.stream.destroy();
    });
  });

  // The lost connection, then the adapter's two reconnections.
  await expect.poll(() => listenCount).toBeGreaterThanOrEqual(3);

  await expect(pool.query("select")).resolves.toMatchObject({ rowCount: 1 });
  await io.sockets.adapter.close();
  await endAdapterPool(pool, io);
});
