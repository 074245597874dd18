import type { TestServer } from "./server";

/** Returns a row for each query that waits for a lock on a row or a table. */
export function listBlockedQueries(server: TestServer) {
  return server.query(`select from pg_stat_activity
    where datname = current_database() and wait_event in ('transactionid', 'tuple', 'relation')`);
}
