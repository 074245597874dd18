import { grantStaffAccess } from "@dailies/db/queries/staff-access";
import type { Services } from "@dailies/server/start-server";
import { scheduledTasks } from "@dailies/server/tasks/registry";

import type { MovableClock } from "./clock";
import type { Mailbox } from "./mailbox";
import type { PushRecorder } from "./push-recorder";

const DRAIN_TIMEOUT_SECONDS = 120;

/** In-memory adapters. Servers in one process can share them. */
export interface StandIns {
  clock: MovableClock;
  mailbox: Mailbox;
  pushRecorder: PushRecorder;
}

/** Runs queued tasks until none is ready, in `queueName` or in every queue. Delayed retries stay queued. */
export async function drainTasks({ boss }: Services, queueName?: string): Promise<void> {
  const options = { timeoutSeconds: DRAIN_TIMEOUT_SECONDS };
  const { timedOut } = await (queueName ? boss.drain(queueName, options) : boss.drain(options));
  if (timedOut) throw new Error(`Task queues did not drain in ${DRAIN_TIMEOUT_SECONDS} seconds`);
}

/** Runs every scheduled task once, in registry order. */
export async function runScheduledTasks({ context }: Services): Promise<void> {
  for (const task of scheduledTasks) await task.run(context);
}

/** Sets `clock` to `instant` and resolves once the work that fell due is done. */
export async function moveClock(services: Services, clock: MovableClock, instant: Date) {
  // Tasks that are already queued belong to the time before the change.
  await drainTasks(services);
  clock.setTime(instant);
  await runScheduledTasks(services);
  await drainTasks(services);
}

/** Signs `email` in without a code, creating its account if necessary. */
export async function createDevSession({ auth, context }: Services, email: string, staff = false) {
  const normalisedEmail = email.toLowerCase();
  const session = await auth.createSession(normalisedEmail);
  if (staff) await grantStaffAccess(context.db, normalisedEmail, context.clock.now());
  return session;
}
