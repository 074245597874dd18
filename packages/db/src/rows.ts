import { type Column, lt, type SQL } from "drizzle-orm";

import type { Bindable } from "./prepared";

export interface PageRequest {
  limit: number;
  /** The id of the last item of the previous page. */
  cursor?: string | undefined;
}

/** A page request as a prepared query binds it. `rowLimit` includes the row that `toPage` drops. */
export interface PageBounds {
  cursor: string | undefined;
  rowLimit: number;
}

export function toPageBounds({ cursor, limit }: PageRequest): PageBounds {
  return { cursor, rowLimit: limit + 1 };
}

/** Returns the only row of a statement that always yields one. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}

/** The keyset condition for a list in descending `idColumn` order. */
export function isBeforeCursor(
  idColumn: Column,
  { cursor }: { cursor?: Bindable<string> },
): SQL | undefined {
  return cursor === undefined ? undefined : lt(idColumn, cursor);
}

/** Builds a page from `rows`, which were selected with a limit of `limit + 1`. */
export function toPage<Row extends { id: string }>(rows: Row[], { limit }: PageRequest) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** Returns the LIKE pattern that matches any value starting with `text` literally. */
export function toPrefixPattern(text: string): string {
  return `${text.replace(/[\\%_]/g, "\\$&")}%`;
}
