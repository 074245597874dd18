import pLimit from "p-limit";

import type { Context } from "./context";

const CONCURRENCY = 4;

/** Runs `work` on each of `items`. A failure is logged under `operation` and stops no other item. */
export async function processIndependently<Item>(
  context: Context,
  operation: string,
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  const limit = pLimit(CONCURRENCY);
  await Promise.all(
    items.map((item) =>
      limit(work, item).catch((error: unknown) =>
        context.logger.error({ err: error, item }, `${operation} failed`),
      ),
    ),
  );
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
