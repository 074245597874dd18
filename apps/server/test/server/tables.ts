import { Client } from "pg";

import type { TestDatabase } from "@dailies/test/database";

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
