import type { ScheduledTask, TaskHandler } from "./definitions";

export const taskHandlers: TaskHandler[] = [];

export const scheduledTasks: ScheduledTask[] = [];
