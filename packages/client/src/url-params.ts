import { getMonthEnd, type IsoDate } from "@dailies/rules/dates";

const DATE_PATTERN = /^20\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export function isDateParam(value: unknown): value is IsoDate {
  if (typeof value !== "string" || !DATE_PATTERN.test(value)) return false;
  // `value` is not parsed, because engines differ on a day that its month does not have.
  return value <= getMonthEnd(`${value.slice(0, 7)}-01`);
}

// Each parser returns undefined for a missing, empty or malformed value.

export function parseTextParam(value: unknown): string | undefined {
  return typeof value === "string" && value !== "" ? value : undefined;
}

export function parseListParam<Item>(
  value: unknown,
  isItem: (item: unknown) => item is Item,
): Item[] | undefined {
  const items = Array.isArray(value) ? [...new Set(value.filter(isItem))] : [];
  return items.length > 0 ? items : undefined;
}

export function parseDateSearch({ date }: Record<string, unknown>): { date?: IsoDate } {
  return { date: isDateParam(date) ? date : undefined };
}
