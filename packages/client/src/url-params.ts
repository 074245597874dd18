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
