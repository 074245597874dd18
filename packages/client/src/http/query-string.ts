/** Serialises arrays as `name[]=`, because the server parses a single `name=` as a scalar. */
export function serialiseQuery(query: Record<string, unknown>): string {
  return Object.entries(query)
    .flatMap(([name, value]) => {
      if (value === undefined || value === null) return [];
      if (Array.isArray(value)) return value.map((item) => `${name}[]=${encodeURIComponent(item)}`);
      return `${name}=${encodeURIComponent(String(value))}`;
    })
    .join("&");
}
