import { randomUUID } from "node:crypto";

import type { TestServer } from "./server";

/** The product's and the sandbox provider's tables, with their writable columns. */
const TABLES_QUERY = `
  select format('%I.%I', table_schema, table_name) as name,
    string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema not in ('pg_catalog', 'information_schema', 'pgboss', 'drizzle')
    and table_name <> 'socket_io_attachments' and is_generated = 'NEVER'
  group by 1`;

export interface Snapshot {
  /** Lists the tables whose rows differ from the snapshot. */
  listChangedTables(): Promise<string[]>;
  /** Runs the queued tasks, then puts the snapshot's rows back. */
  restore(): Promise<void>;
}

/** Returns functions that copy and search every table of the database of `server`. */
export async function inspectDatabase(server: TestServer) {
  const tables = await server.query<{ name: string; columns: string }>(TABLES_QUERY);

  /** A named query is planned once per connection. */
  function prepareQuery(text: string) {
    const name = randomUUID();
    return async (...values: unknown[]) => (await server.pool.query({ name, text, values })).rows;
  }

  function prepareAggregate(expression: string) {
    const selects = tables.map(
      ({ name }) => `select '${name}' as name, ${expression} as value from ${name} as stored`,
    );
    return prepareQuery(selects.join(" union all "));
  }

  /** Foreign keys are checked at the end of a statement, so the order of `steps` is irrelevant. */
  function prepareSingleStatement(steps: string[]) {
    return prepareQuery(`with ${steps.map((step, index) => `step${index} as (${step})`)} select`);
  }

  const readContents = prepareAggregate("json_agg(stored)::text");
  const readChecksums = prepareAggregate("sum(hashtext(stored::text))");
  const deleteRows = prepareSingleStatement(tables.map(({ name }) => `delete from ${name}`));
  const insertRows = prepareSingleStatement(
    tables.map(
      ({ name, columns }, index) => `insert into ${name} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${name}, $${index + 1})`,
    ),
  );

  async function takeSnapshot(): Promise<Snapshot> {
    await server.drainTasks();
    const contents = new Map((await readContents()).map(({ name, value }) => [name, value]));
    const checksums = new Map((await readChecksums()).map(({ name, value }) => [name, value]));

    async function listChangedTables(): Promise<string[]> {
      const rows = await readChecksums();
      return rows
        .filter(({ name, value }) => checksums.get(name) !== value)
        .map(({ name }) => name);
    }

    async function restore(): Promise<void> {
      if ((await listChangedTables()).length === 0) return;
      await server.drainTasks();
      await deleteRows();
      await insertRows(...tables.map(({ name }) => contents.get(name)));
    }

    return { listChangedTables, restore };
  }

  async function listTablesMatching(pattern: RegExp): Promise<string[]> {
    return (await readContents())
      .filter(({ value }) => pattern.test(value))
      .map(({ name }) => name);
  }

  return { takeSnapshot, listTablesMatching };
}
