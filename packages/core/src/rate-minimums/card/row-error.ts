const MAX_QUOTED_LENGTH = 60;

/** Leaves one row out of the import. `message` is shown beside the row's line number. */
export class RowError extends Error {}

export function quoteCell(text: string): string {
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? "…" : ""}”`;
}
