import { isDeepStrictEqual } from "node:util";

import { drainTasks } from "@dailies/dev-server/controls";
import type { Services } from "@dailies/server/start-server";
import { taskHandlers } from "@dailies/server/tasks/registry";

/**
 * Makes tasks run in batches, on a drain or pg-boss's two-second poll. Waking a worker for each
 * task takes more queries than the task itself.
 */
export async function disableTaskNotifications({ boss }: Services): Promise<void> {
  for (const { name } of taskHandlers) await boss.updateQueue(name, { notify: false });
}

async function listDueTasks({ pool }: Services) {
  const { rows } = await pool.query<{ id: string; name: string; state: string }>({
    name: "list-due-tasks",
    text: `select id, name, state from pgboss.job
           where state < 'completed' and start_after <= now() order by id`,
  });
  return rows;
}

/** Drains only the queues that have a due task, since a full drain polls every queue after each batch. */
export async function drainDueTasks(servers: Services[]): Promise<void> {
  const [firstServer] = servers;
  if (!firstServer) return;

  let dueTasks = await listDueTasks(firstServer);
  while (dueTasks.length > 0) {
    for (const queueName of new Set(dueTasks.map(({ name }) => name))) {
      await Promise.all(servers.map((server) => drainTasks(server, queueName)));
    }
    const remainingTasks = await listDueTasks(firstServer);
    // A task whose worker lost its connection stays active until its heartbeat expires.
    if (isDeepStrictEqual(remainingTasks, dueTasks)) return;
    dueTasks = remainingTasks;
  }
}
