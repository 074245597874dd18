import { fileURLToPath } from "node:url";

/** Both cards hold the same five invented minimums. */
export function getRateCardPath(name: "clean" | "as-saved"): string {
  return fileURLToPath(new URL(`../fixtures/rate-card-${name}.csv`, import.meta.url));
}
