/** Splits `items` into runs of neighbours for which `getKey` returns the same value. */
export function groupAdjacent<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key) {
  const groups: { key: Key; items: Item[] }[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastGroup = groups.at(-1);
    if (lastGroup && lastGroup.key === key) lastGroup.items.push(item);
    else groups.push({ key, items: [item] });
  }
  return groups;
}
