import { randomUUID } from "node:crypto";

import { type Placeholder, type SQL, sql } from "drizzle-orm";

import type { Database } from "./client";

type Parameter = string | number | Date | readonly unknown[];

/** A value that a query builder receives either directly or, in a prepared query, as a placeholder. */
export type Bindable<Value> = Value extends boolean | null | undefined
  ? Value
  : Value extends Parameter
    ? Value | Placeholder
    : Bindings<Value>;

export type Bindings<Values> = { [Key in keyof Values]: Bindable<Values[Key]> };

interface PreparedStatement<Result> {
  execute(parameters: Record<string, unknown>): Promise<Result>;
}

/** Copies `value`, with each parameter in it replaced by `replace(dottedPath, parameter)`. */
function mapParameters(
  value: unknown,
  replace: (path: string, parameter: unknown) => unknown,
  path = "",
): unknown {
  if (value === undefined || value === null || typeof value === "boolean") return value;
  if (typeof value !== "object" || value instanceof Date || Array.isArray(value)) {
    return replace(path, value);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      mapParameters(item, replace, `${path}.${key}`),
    ]),
  );
}

/**
 * Defines a frequent query that Drizzle builds once and PostgreSQL plans once per connection.
 * No result is cached.
 *
 * `build` receives a placeholder for each string, number, date and array in `values`. Booleans,
 * null and undefined reach it unchanged, so it may branch on them. Each combination of those is
 * a separate statement, so `values` should hold only what the query reads.
 */
export function definePreparedQuery<Values, Result>(
  build: (
    db: Database,
    values: Bindings<Values>,
  ) => { prepare(name: string): PreparedStatement<Result> },
): (db: Database, values: Values) => Promise<Result> {
  const createVariant = () => ({
    name: randomUUID(),
    // A Drizzle statement is bound to the pool or transaction that built it.
    statements: new WeakMap<Database, PreparedStatement<Result>>(),
  });
  const variantsByShape = new Map<string, ReturnType<typeof createVariant>>();

  return (db, values) => {
    const parameters: Record<string, unknown> = {};
    const shape = JSON.stringify(
      mapParameters(values, (path, parameter) => {
        parameters[path] = parameter;
        return "?";
      }),
    );
    const variant = variantsByShape.get(shape) ?? createVariant();
    variantsByShape.set(shape, variant);

    let statement = variant.statements.get(db);
    if (!statement) {
      // `mapParameters` is the run-time counterpart of `Bindings`.
      const bindings = mapParameters(values, (path) => sql.placeholder(path)) as Bindings<Values>;
      statement = build(db, bindings).prepare(variant.name);
      variant.statements.set(db, statement);
    }
    return statement.execute(parameters);
  };
}

/**
 * Binds an array inside a subquery, which hides its length from the planner. For a short array
 * PostgreSQL would otherwise estimate a new plan as cheaper, and plan every execution again.
 */
export function bindArray(
  items: Bindable<unknown[]>,
  itemType: "date" | "integer" | "text" | "uuid",
): SQL {
  const arrayType = sql.raw(`${itemType}[]`);
  return sql`(select ${sql.param(items)}::${arrayType})::${arrayType}`;
}
