import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const drawFraction = () => uniformFloat64(generator);

  function getItemAt<Item>(items: readonly Item[], fraction: number): Item {
    const item = items[Math.floor(fraction * items.length)];
    if (item === undefined) throw new Error("Cannot pick from an empty `items` array");
    return item;
  }

  return {
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    /** `min` and `max` are inclusive. */
    drawInteger: (min: number, max: number) => min + Math.floor(drawFraction() * (max - min + 1)),
    pickItem: <Item>(items: readonly Item[]) => getItemAt(items, drawFraction()),
    /** Half of the picks come from the first eighth of `items`. */
    pickSkewedItem: <Item>(items: readonly Item[]) => getItemAt(items, drawFraction() ** 3),
    shuffleItems: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, sortKey: drawFraction() }))
        .sort((left, right) => left.sortKey - right.sortKey)
        .map(({ item }) => item),
  };
}
