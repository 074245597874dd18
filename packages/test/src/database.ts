import { createHash, randomBytes } from "node:crypto";

import { readMigrationFiles } from "drizzle-orm/migrator";
import { type Client, Pool } from "pg";

import { MIGRATIONS_DIRECTORY, migrateDatabase } from "@dailies/db/migrate";
import {
  createEmptyDatabase,
  DEFAULT_DATABASE_URL,
  ensureDatabase,
  replaceDatabaseName,
  runMaintenance,
} from "@dailies/dev-server/database";
import { createLogger } from "@dailies/logger/logger";
import { startBoss } from "@dailies/server/tasks/queue";

/** Names the PostgreSQL server. Tests never open the database in this URL. */
const SERVER_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

const TERMINATION_TIMEOUT_MS = 5000;

export interface TestDatabase {
  url: string;
  /** Terminates every connection to the database, as a PostgreSQL restart does. */
  terminateConnections(): Promise<void>;
  drop(): Promise<void>;
}

function hashText(text: string): string {
  return createHash("sha256").update(text).digest("hex").slice(0, 12);
}

/** Unique to this checkout, so that replacing its template does not affect another checkout. */
const TEMPLATE_PREFIX = `dailies_template_${hashText(MIGRATIONS_DIRECTORY)}_`;

function getTemplateName(): string {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  // Drizzle decides by timestamp which migrations have run, so the name depends on it too.
  const hashes = migrations.map(({ hash, folderMillis }) => `${hash}:${folderMillis}`).join();
  return TEMPLATE_PREFIX + hashText(hashes);
}

async function dropStaleTemplates(client: Client): Promise<void> {
  const { rows } = await client.query(
    "select datname from pg_database where starts_with(datname, $1)",
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
}

/** Builds under a temporary name, so that an interrupted run leaves no partial template. */
async function buildTemplate(client: Client, templateName: string): Promise<void> {
  const draftName = `${templateName}_draft`;
  const draftUrl = replaceDatabaseName(SERVER_URL, draftName);
  await dropStaleTemplates(client);
  await createEmptyDatabase(client, draftName);

  const pool = new Pool({ connectionString: draftUrl });
  await migrateDatabase(pool);
  await pool.end();
  const boss = await startBoss(draftUrl, createLogger("error"));
  await boss.stop();

  await client.query(`alter database ${draftName} rename to ${templateName}`);
}

async function runStatements(...statements: string[]): Promise<void> {
  await runMaintenance(SERVER_URL, async (client) => {
    for (const statement of statements) await client.query(statement);
  });
}

async function cloneDatabase(templateName: string, settings: string[] = []): Promise<TestDatabase> {
  const name = `dailies_test_${randomBytes(6).toString("hex")}`;
  await runStatements(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
    ...["synchronous_commit = off", ...settings].map(
      (setting) => `alter database ${name} set ${setting}`,
    ),
  );
  return {
    url: replaceDatabaseName(SERVER_URL, name),
    terminateConnections: () =>
      runStatements(
        `select pg_terminate_backend(pid, ${TERMINATION_TIMEOUT_MS}) from pg_stat_activity
         where datname = '${name}' and backend_type = 'client backend'`,
      ),
    drop: () => runStatements(`drop database ${name} with (force)`),
  };
}

/** Creates a throwaway database with every migration applied. Each of `settings` is `name = value`. */
export async function createTestDatabase(settings?: string[]): Promise<TestDatabase> {
  const templateName = getTemplateName();
  await ensureDatabase(replaceDatabaseName(SERVER_URL, templateName), buildTemplate);
  return cloneDatabase(templateName, settings);
}

/** Creates a throwaway database with no tables. */
export function createUnmigratedDatabase(): Promise<TestDatabase> {
  return cloneDatabase("template0");
}
