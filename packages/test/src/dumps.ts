import { execFileSync } from "node:child_process";

import { createUnmigratedDatabase, type TestDatabase } from "./database";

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
