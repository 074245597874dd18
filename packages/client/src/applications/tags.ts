import type { Job, Pencil } from "@dailies/api/types.gen";
import { APPLICATION_STATUS_LABELS, type ApplicationStatus } from "@dailies/rules/applications";
import type { IsoDate } from "@dailies/rules/dates";
import { hasJobEnded, isJobUrgent, JOB_STATUS_LABELS } from "@dailies/rules/jobs";
import { isPencilOpen, PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";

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

/** Returns the tag that crew see on a job. `ownPencils` are their open and booked pencils. */
export function getCrewJobTag(
  { id, status, application, dates }: Pick<Job, "id" | "status" | "application" | "dates">,
  today: IsoDate,
  ownPencils: Pencil[] = [],
) {
  const pencilStatuses = ownPencils
    .filter(({ jobId }) => jobId === id)
    .map((pencil) => pencil.status);
  if (pencilStatuses.includes("booked")) {
    return { label: PENCIL_STATUS_LABELS.booked, tone: "booked" as const };
  }
  if (status !== "cancelled" && hasJobEnded({ dates }, today)) return ENDED_JOB_TAG;
  if (status !== "open") return { label: JOB_STATUS_LABELS[status], tone: "neutral" as const };
  if (pencilStatuses.some(isPencilOpen)) return getApplicationTag("pencilled");
  if (application) return getApplicationTag(application.status);
  return isJobUrgent({ dates }, today) ? { label: "Urgent", tone: "danger" as const } : null;
}
