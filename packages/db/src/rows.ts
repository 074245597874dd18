import { type Column, lt, type SQL } from "drizzle-orm";

export interface PageRequest {
  limit: number;
  /** The id of the last item of the previous page. */
  cursor?: string | undefined;
}

/** Returns the only row of a statement that always yields one. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error("Expected 1 row, received 0");
  return row;
}

/** The keyset condition for a list in descending `idColumn` order. */
export function isBeforeCursor(idColumn: Column, { cursor }: PageRequest): SQL | undefined {
  return cursor === undefined ? undefined : lt(idColumn, cursor);
}

/** Builds a page from `rows`, which were selected with a limit of `limit + 1`. */
export function toPage<Row extends { id: string }>(rows: Row[], { limit }: PageRequest) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

/** Returns the LIKE pattern that matches any value containing `text` literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}
