import type { Database } from "./client";

/** Memoises `prepare` per database handle, so that a frequent statement is built only once. */
export function definePreparedQuery<Query>(prepare: (db: Database) => Query) {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db: Database): Query => {
    const query = queriesByDatabase.get(db) ?? prepare(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
