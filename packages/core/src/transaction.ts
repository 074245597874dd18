import type { Context } from "./context";
import type { LiveEvents } from "./ports/live-events";

/**
 * Runs `work` with a copy of `context` whose `db` is a transaction and whose live events are
 * buffered until the commit.
 */
export async function runTransaction<Outer extends Context, Result>(
  context: Outer,
  work: (tx: Outer) => Promise<Result>,
): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const liveEvents: LiveEvents = {
    emit: (...args) => afterCommit.push(() => context.liveEvents.emit(...args)),
    disconnect: (target) => afterCommit.push(() => context.liveEvents.disconnect(target)),
  };
  const result = await context.db.transaction((db) => work({ ...context, db, liveEvents }));
  for (const callback of afterCommit) callback();
  return result;
}
