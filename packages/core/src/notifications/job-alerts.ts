import { v7 as uuidv7 } from "uuid";
import * as z from "zod";

import { getJobRow } from "@dailies/db/queries/jobs";
import { insertJobAlerts } from "@dailies/db/queries/notifications";

import type { Context } from "../context";
import type { Task } from "../ports/task-queue";
import { runTransaction } from "../transaction";
import { dispatchNotification } from "./deliveries";

/** `notificationId` is fixed at enqueue time, so that a retry alerts nobody twice. */
const JobAlertsPayload = z.object({ jobId: z.uuid(), notificationId: z.uuid() });
type JobAlertsPayload = z.infer<typeof JobAlertsPayload>;

export const SEND_JOB_ALERTS_TASK: Task<JobAlertsPayload> = {
  name: "send-job-alerts",
  payloadSchema: JobAlertsPayload,
};

export function enqueueJobAlerts(tx: Context, jobId: string): Promise<void> {
  return tx.queue.enqueue(tx.db, SEND_JOB_ALERTS_TASK, [{ jobId, notificationId: uuidv7() }]);
}

export async function sendJobAlerts(
  context: Context,
  { jobId, notificationId }: JobAlertsPayload,
): Promise<void> {
  const job = await getJobRow(context.db, jobId);
  if (job.status !== "open") return;
  await runTransaction(context, async (tx) => {
    const alertedUserIds = await insertJobAlerts(tx.db, notificationId, job, tx.clock.now());
    await dispatchNotification(tx, { id: notificationId, type: "job_alert" }, alertedUserIds);
  });
}
