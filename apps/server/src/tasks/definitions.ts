import type { Context } from "@dailies/core/context";
import type { Task } from "@dailies/core/ports/task-queue";

export interface TaskHandler {
  name: string;
  delaySeconds?: number;
  run(context: Context, payload: unknown): Promise<void>;
}

export interface ScheduledTask {
  name: string;
  /** A five-field cron expression in London time. */
  cron: string;
  run(context: Context): Promise<void>;
}

/** `handle` receives one payload. A rejection retries that payload alone. */
export function defineTaskHandler<Payload extends object>(
  task: Task<Payload>,
  handle: (context: Context, payload: Payload) => Promise<void>,
): TaskHandler {
  return {
    name: task.name,
    delaySeconds: task.delaySeconds,
    run: async (context, payload) => handle(context, task.payloadSchema.parse(payload)),
  };
}

/** `run` must be idempotent and must find its due work by `context.clock`. */
export function defineScheduledTask(
  name: string,
  cron: string,
  run: (context: Context) => Promise<void>,
): ScheduledTask {
  return { name, cron, run };
}
