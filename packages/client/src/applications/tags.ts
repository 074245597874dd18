import type { Job } from "@dailies/api/types.gen";
import { APPLICATION_STATUS_LABELS, type ApplicationStatus } from "@dailies/rules/applications";
import type { IsoDate } from "@dailies/rules/dates";
import { hasJobEnded, isJobUrgent, JOB_STATUS_LABELS } from "@dailies/rules/jobs";

import { ENDED_JOB_TAG } from "../jobs/labels";

const APPLICATION_STATUS_TONES = {
  applied: "free",
  pencilled: "primary",
  withdrawn: "neutral",
  declined: "neutral",
} as const satisfies Record<ApplicationStatus, string>;

export function getApplicationTag(status: ApplicationStatus) {
  return { label: APPLICATION_STATUS_LABELS[status], tone: APPLICATION_STATUS_TONES[status] };
}

/** Returns the tag that crew see on a job. A closed job's status outranks their application's. */
export function getCrewJobTag({ status, application, dates }: Job, today: IsoDate) {
  if (status !== "open") return { label: JOB_STATUS_LABELS[status], tone: "neutral" as const };
  if (hasJobEnded({ dates }, today)) return ENDED_JOB_TAG;
  if (application) return getApplicationTag(application.status);
  return isJobUrgent({ dates }, today) ? { label: "Urgent", tone: "danger" as const } : null;
}
