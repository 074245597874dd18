import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { Pool } from "pg";

/** The server's build copies the migrations to the same location relative to its bundle. */
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../drizzle", import.meta.url));

/** Applies pending migrations. An advisory lock serialises servers that start concurrently. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('dailies:migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
