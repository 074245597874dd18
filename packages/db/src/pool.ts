import { Pool, type PoolClient } from "pg";

const CONNECTION_TIMEOUT_MS = 20_000;
/** A new connection must load its catalogue cache and plan every prepared statement again. */
const IDLE_TIMEOUT_MS = 300_000;

interface PoolOptions {
  databaseUrl: string;
  size: number;
  /** PostgreSQL start-up options for each connection, such as `-c name=value`. */
  options?: string;
  onConnectionError(error: Error): void;
}

/**
 * Frees the slot of an acquired client whose connection ends. Drizzle (after a failed BEGIN) and
 * Socket.IO's adapter never release such a client, so database restarts would exhaust `pool`.
 */
function releaseClientsOnEnd(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  pool.on("connect", (client) => {
    client.on("end", () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      // The holder may still call `release`, and a second call would throw.
      client.release = () => {};
    });
  });
}

export function createPool({ databaseUrl, size, options, onConnectionError }: PoolOptions): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    options,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool listens only to idle clients,
  // so each client gets its own listener and the pool's duplicate event is discarded.
  pool.on("connect", (client) => client.on("error", onConnectionError));
  pool.on("error", () => {});
  releaseClientsOnEnd(pool);
  return pool;
}
