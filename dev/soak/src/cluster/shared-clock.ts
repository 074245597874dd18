import { readFileSync, renameSync, writeFileSync } from "node:fs";

import type { MovableClock } from "@dailies/dev-server/clock";

/** A clock that every process reads from the file at `path`. It moves only when it is set. */
export function createSharedClock(path: string): MovableClock {
  return {
    now: () => new Date(readFileSync(path, "utf8")),
    setTime(instant) {
      // A rename is atomic, so no reader sees a partial write.
      writeFileSync(`${path}.next`, instant.toISOString());
      renameSync(`${path}.next`, path);
    },
  };
}
