import { Column, is, type SQL, sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";

/**
 * Selects `fields` as one JSON column. For a list of wide rows, `JSON.parse` is several times faster
 * than pg and Drizzle decoding each column. Instants become `Date`s, except in a nested call.
 */
export function selectJson<Fields extends Record<string, Column | SQL>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const entries = Object.entries(fields);
  const selectList = entries.map(([key, field]) => sql`${field} as ${sql.identifier(key)}`);
  const instantKeys = entries
    .filter(([, field]) => is(field, Column) && field.dataType === "date")
    .map(([key]) => key);

  return sql`(select to_json(fields) from (select ${sql.join(selectList, sql`, `)}) as fields)`.mapWith(
    (row) => {
      for (const key of instantKeys) row[key] &&= new Date(row[key]);
      return row;
    },
  );
}
