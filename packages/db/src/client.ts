import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { type PgDatabase, PgTransaction } from "drizzle-orm/pg-core";
import type { Pool } from "pg";

/** A connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createDatabase(pool: Pool): Database {
  return drizzle({ client: pool, casing: "snake_case" });
}

export function isTransaction(db: Database): boolean {
  return db instanceof PgTransaction;
}
