import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

/** Creates or updates the sandbox's own schema in the database at `databaseUrl`. */
export async function migrateSandbox(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    // Serialises servers that start together. Closing the connection releases the lock.
    await client.query("select pg_advisory_lock(hashtext('sandbox_provider_migrations'))");
    await migrate(drizzle({ client }), {
      migrationsFolder: fileURLToPath(new URL("../../drizzle", import.meta.url)),
      migrationsSchema: "sandbox_provider_migrations",
    });
  } finally {
    await client.end();
  }
}
