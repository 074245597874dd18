import type { EventEmitter } from "node:events";

import type { Pool, PoolClient } from "pg";

import { createPool } from "@dailies/db/pool";

import type { SocketServer } from "./socket-server";

/** Socket.IO listens on one connection and publishes on the other, which keeps events in order. */
const ADAPTER_POOL_SIZE = 2;
const CLOSE_RETRY_INTERVAL_MS = 500;

/**
 * The adapter reconnects twice when a connection is lost during LISTEN. Two listening clients would
 * fill `pool` and block publishing, so each new one replaces the previous one.
 */
function limitListeningClients(pool: Pool): void {
  let listeningClient: PoolClient | undefined;
  pool.on("release", (_error, client) => {
    if (client === listeningClient) listeningClient = undefined;
  });
  pool.on("connect", (client: PoolClient & EventEmitter) => {
    client.on("newListener", (eventName) => {
      if (eventName !== "notification") return;
      // The adapter's `end` listener would reconnect once more.
      listeningClient?.removeAllListeners("end").release(true);
      listeningClient = client;
    });
  });
}

export function createAdapterPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Pool {
  const pool = createPool({ databaseUrl, size: ADAPTER_POOL_SIZE, onConnectionError });
  limitListeningClients(pool);
  return pool;
}

/** An adapter that is closed while reconnecting keeps its new client, so `close` is repeated. */
export async function endAdapterPool(pool: Pool, io: SocketServer): Promise<void> {
  const retryTimer = setInterval(() => void io.sockets.adapter.close(), CLOSE_RETRY_INTERVAL_MS);
  await pool.end();
  clearInterval(retryTimer);
}
