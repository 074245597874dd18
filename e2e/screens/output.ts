import { join } from "node:path";

/** Returns a path in the directory that keeps datasets and screenshots between runs. */
export function getOutputPath(...segments: string[]): string {
  return join(import.meta.dirname, "output", ...segments);
}
