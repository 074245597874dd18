import { isTransaction } from "@dailies/db/client";
import { isDeadlock } from "@dailies/db/errors";

import type { Context } from "./context";
import type { LiveEvents } from "./ports/live-events";

async function attemptTransaction<Outer extends Context, Result>(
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

/**
 * Runs `work` with a copy of `context` whose `db` is a transaction and whose live events are
 * buffered until the commit. After a deadlock `work` runs once more, so it must have no other effects.
 */
export async function runTransaction<Outer extends Context, Result>(
  context: Outer,
  work: (tx: Outer) => Promise<Result>,
): Promise<Result> {
  try {
    return await attemptTransaction(context, work);
  } catch (error) {
    // Only the outermost rollback releases every lock.
    if (!isDeadlock(error) || isTransaction(context.db)) throw error;
    context.logger.error({ err: error }, "Retrying a transaction after a deadlock");
    return attemptTransaction(context, work);
  }
}
