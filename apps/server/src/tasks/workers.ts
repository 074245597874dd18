import type { JobResult, PgBoss, Queue } from "pg-boss";

import type { Context } from "@dailies/core/context";

import type { Metrics } from "../metrics";
import type { ScheduledTask, TaskHandler } from "./definitions";

type QueueOptions = Omit<Queue, "name">;

const SECONDS_PER_DAY = 24 * 60 * 60;

const BASE_QUEUE_OPTIONS: QueueOptions = {
  notify: true,
  // A task whose server crashed is retried once its heartbeat stops.
  heartbeatSeconds: 30,
  deleteAfterSeconds: SECONDS_PER_DAY,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 300,
};

/** At the maximum delay, 300 retries span about a day. */
const EVENT_QUEUE_OPTIONS: QueueOptions = { ...BASE_QUEUE_OPTIONS, retryLimit: 300 };

/** The exclusive policy prevents runs from overlapping or accumulating. */
const SCHEDULED_QUEUE_OPTIONS: QueueOptions = {
  ...BASE_QUEUE_OPTIONS,
  policy: "exclusive",
  retryLimit: 3,
};

const WORK_OPTIONS = { batchSize: 10, burstWhenBatchFull: true, perJobResults: true } as const;

/** No NOTIFY marks the end of a delay, and the default polling interval is 30 seconds. */
const DELAYED_WORK_OPTIONS = { ...WORK_OPTIONS, notifyPollingIntervalSeconds: 2 } as const;

interface WorkerDependencies {
  boss: PgBoss;
  context: Context;
  metrics: Metrics;
}

async function attemptTask(
  { context, metrics }: WorkerDependencies,
  handler: TaskHandler,
  { id, data, retryCount }: { id: string; data: unknown; retryCount: number },
): Promise<JobResult> {
  const logger = context.logger.child({ task: handler.name, taskId: id });
  const stopTimer = metrics.taskDuration.startTimer({ task: handler.name });
  try {
    await handler.run({ ...context, logger }, data);
    stopTimer({ status: "completed" });
    return { id, status: "completed" };
  } catch (error) {
    stopTimer({ status: "failed" });
    logger.error({ err: error, retryCount }, "Task failed");
    return { id, status: "failed" };
  }
}

/** Gives `handler` its own queue and worker, so that a backlog of one kind delays no other. */
export async function startWorker(
  dependencies: WorkerDependencies,
  handler: TaskHandler,
  queueOptions = EVENT_QUEUE_OPTIONS,
): Promise<void> {
  await dependencies.boss.createQueue(handler.name, queueOptions);
  const workOptions = handler.delaySeconds ? DELAYED_WORK_OPTIONS : WORK_OPTIONS;
  await dependencies.boss.work(handler.name, workOptions, (batch) =>
    Promise.all(batch.map((entry) => attemptTask(dependencies, handler, entry))),
  );
}

export async function startSchedule(
  dependencies: WorkerDependencies,
  task: ScheduledTask,
): Promise<void> {
  await startWorker(dependencies, task, SCHEDULED_QUEUE_OPTIONS);
  await dependencies.boss.schedule(task.name, task.cron, null, {
    tz: "Europe/London",
    missed: "once",
  });
}
