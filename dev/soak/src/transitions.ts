import type { Pool } from "pg";

import { HISTORY_EVENT_LABELS } from "@dailies/rules/history";
import { PAYMENT_TRANSITIONS } from "@dailies/rules/payments";
import { PENCIL_TRANSITIONS } from "@dailies/rules/pencils";

const TRANSITIONS_BY_TABLE: Record<string, { from: readonly string[]; to: string }[]> = {
  jobs: [
    { from: ["draft", "filled"], to: "open" },
    { from: ["open"], to: "filled" },
    { from: ["draft", "open", "filled"], to: "cancelled" },
  ],
  applications: [
    { from: ["applied"], to: "withdrawn" },
    { from: ["applied"], to: "declined" },
    { from: ["applied", "declined"], to: "pencilled" },
  ],
  pencils: Object.values(PENCIL_TRANSITIONS),
  bookings: [
    { from: ["awaiting_payment"], to: "paid" },
    { from: ["awaiting_payment"], to: "cancelled" },
    { from: ["paid"], to: "refunded" },
  ],
  payments: Object.values(PAYMENT_TRANSITIONS),
  cancellations: ["withdrawn", "declined", "accepted"].map((to) => ({ from: ["open"], to })),
};

/** Every allowed change of status, such as "pencils: offered -> held". */
export const STATUS_TRANSITIONS = Object.entries(TRANSITIONS_BY_TABLE).flatMap(
  ([table, transitions]) =>
    transitions.flatMap(({ from, to }) => from.map((source) => `${table}: ${source} -> ${to}`)),
);

function buildTrigger(table: string, column: string): string {
  return `create trigger record_change after update on ${table} for each row
    when (old.${column} is distinct from new.${column}) execute function record_change('${column}');`;
}

/** Has PostgreSQL log changes in `recorded_changes`, independently of the product's own history. */
export async function recordChanges(pool: Pool): Promise<void> {
  await pool.query(`
    create table recorded_changes (
      id bigint generated always as identity,
      table_name text, row_id uuid, old_value text, new_value text,
      transition text generated always as (table_name || ': ' || old_value || ' -> ' || new_value) stored
    );
    create index on recorded_changes (row_id);
    create function record_change() returns trigger language plpgsql as $$ begin
      insert into recorded_changes (table_name, row_id, old_value, new_value)
      values (tg_table_name, new.id, to_jsonb(old) ->> tg_argv[0], to_jsonb(new) ->> tg_argv[0]);
      return null;
    end $$;
    ${buildTrigger("users", "company_id")}
    ${Object.keys(TRANSITIONS_BY_TABLE)
      .map((table) => buildTrigger(table, "status"))
      .join("\n")}`);
}

/** Counts each status transition and each type of history event, including those at zero. */
export async function countTransitions(pool: Pool): Promise<Map<string, number>> {
  const { rows } = await pool.query<{ name: string; count: number }>(`
    select transition as name, count(*)::int from recorded_changes group by 1
    union all select type, count(*)::int from history_events group by 1`);
  const names = [...STATUS_TRANSITIONS, ...Object.keys(HISTORY_EVENT_LABELS)];
  return new Map(names.map((name) => [name, rows.find((row) => row.name === name)?.count ?? 0]));
}
