import { isDeepStrictEqual } from "node:util";

import type { HistoryEvent } from "@dailies/api/history";
import { insertJobEvent, listJobEvents } from "@dailies/db/queries/job-history";
import type { JobRow } from "@dailies/db/queries/jobs";
import {
  describeJobEvent,
  JOB_HISTORY_FIELDS,
  type JobEventType,
} from "@dailies/rules/job-history";
import { LIMITS } from "@dailies/rules/limits";

import type { ActorContext, Context } from "../context";

/** Omit `actorUserId` for an automatic change. */
export function appendJobHistory(
  tx: Context,
  jobId: string,
  type: JobEventType,
  actorUserId?: string,
): Promise<void> {
  return insertJobEvent(tx.db, { jobId, type, actorUserId, createdAt: tx.clock.now() });
}

/** Records the fields that differ between `previous` and `edited`, if there are any. */
export async function appendJobEdit(
  tx: ActorContext,
  previous: JobRow,
  edited: JobRow,
): Promise<void> {
  const editedFields = JOB_HISTORY_FIELDS.map(({ name }) => name).filter(
    (name) => !isDeepStrictEqual(previous[name], edited[name]),
  );
  if (editedFields.length === 0) return;
  await insertJobEvent(tx.db, {
    jobId: edited.id,
    type: "job.edit",
    editedFields,
    actorUserId: tx.actor.userId,
    createdAt: tx.clock.now(),
  });
}

export async function listJobHistory(
  { db }: Context,
  job: { id: string; company: { name: string } },
  limit: number = LIMITS.pageSize,
): Promise<HistoryEvent[]> {
  const events = await listJobEvents(db, job.id, limit);
  return events.map((event) => ({
    ...event,
    label: describeJobEvent(event),
    actorName: event.actorUserId === null ? null : event.typedName || job.company.name,
  }));
}
