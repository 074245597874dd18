import { sql } from "drizzle-orm";
import { fromDrizzle, PgBoss } from "pg-boss";

import type { TaskQueue } from "@dailies/core/ports/task-queue";
import type { Logger } from "@dailies/logger/logger";

/** This pool only claims and settles tasks. Handlers query through the main pool. */
const BOSS_POOL_SIZE = 2;

/** Starts pg-boss, which installs or migrates its own schema. */
export function startBoss(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: BOSS_POOL_SIZE,
    useListenNotify: true,
  });
  boss.on("error", ({ message }) => logger.warn(`Task queue error: ${message}`));
  boss.on("warning", ({ message }) => logger.warn(`Task queue warning: ${message}`));
  return boss.start();
}

export function createTaskQueue(boss: PgBoss): TaskQueue {
  return {
    async enqueue(db, task, payloads) {
      if (payloads.length === 0) return;
      const entries = payloads.map((data) => ({ data, startAfter: task.delaySeconds }));
      await boss.insert(task.name, entries, { db: fromDrizzle(db, sql) });
    },
  };
}
