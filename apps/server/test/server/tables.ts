import { execFileSync } from "node:child_process";

import { Client } from "pg";

import { createUnmigratedDatabase, type TestDatabase } from "@dailies/test/database";

// The commands are those in docs/operating.md.

export function dumpDatabase({ url }: TestDatabase): Buffer {
  return execFileSync("pg_dump", ["--format=custom", url], { maxBuffer: Infinity });
}

export async function restoreDatabase(dump: Buffer): Promise<TestDatabase> {
  const database = await createUnmigratedDatabase();
  execFileSync("pg_restore", ["--no-owner", "--single-transaction", "--dbname", database.url], {
    input: dump,
  });
  return database;
}

export async function readAllTables({ url }: TestDatabase) {
  const client = new Client(url);
  await client.connect();
  const rowsByTable: Record<string, object[]> = {};
  const tables = await client.query("select tablename from pg_tables where schemaname = 'public'");
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(
      `select to_json(entry) as entry from "${tablename}" entry order by entry::text`,
    );
    rowsByTable[tablename] = rows.map((row) => row.entry);
  }
  await client.end();
  return rowsByTable;
}
