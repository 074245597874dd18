import { Client, escapeIdentifier } from "pg";

import { ConfigError } from "@dailies/config/environment";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/dailies_dev";

const MAINTENANCE_DATABASE_NAME = "postgres";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `work` on a connection to the maintenance database of the server in `databaseUrl`. */
export async function runMaintenance<Result>(
  databaseUrl: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): ` +
        "start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/dailies_dev.",
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Calls `create` unless the database in `databaseUrl` exists. Concurrent callers are serialised. */
export async function ensureDatabase(
  databaseUrl: string,
  create: (client: Client, databaseName: string) => Promise<void> = createEmptyDatabase,
): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runMaintenance(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext($1))", [databaseName]);
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) await create(client, databaseName);
  });
}

export async function createEmptyDatabase(client: Client, databaseName: string): Promise<void> {
  await client.query(
    `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}
