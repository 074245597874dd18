import type { Job } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatDistance } from "@dailies/rules/distance";
import { hasJobEnded, JOB_STATUS_LABELS, type JobStatus } from "@dailies/rules/jobs";
import { listCurrentDates } from "@dailies/rules/shoots";
import { formatCount } from "@dailies/rules/text";

export const JOB_LABELS = {
  job: "Job",
  about: "About the job",
  cancel: "Cancel job",
  duplicate: "Duplicate",
  edit: "Edit job",
  newTitle: "Post a job",
  post: "Post job",
  reviewDraft: "Review and publish",
  saveDraft: "Save draft",
  statusFilter: "Status",
  tabs: "Crew for this job",
  view: "View job",
};

/** Omits the dates that the job's shoot has moved from. */
export function listJobDates({ dates, supersededDates = [] }: Job): IsoDate[] {
  return listCurrentDates({ dates, supersededDates });
}

const JOB_STATUS_TONES = {
  draft: "neutral",
  open: "free",
  filled: "booked",
  cancelled: "danger",
} as const satisfies Record<JobStatus, string>;

export function formatJobLocation({ town, postcode, distanceMiles }: Job): string {
  if (distanceMiles !== undefined) return `${town} · ${formatDistance(distanceMiles)}`;
  const [district] = postcode.split(" ");
  return `${town}, ${district}`;
}

/** Example: "Wed 3 – Fri 5 March · Iver · 12 miles". */
export function describeJob(job: Job, today: IsoDate): string {
  return `${summariseDates(listJobDates(job), today)} · ${formatJobLocation(job)}`;
}

/** Example: "7 applicants · 2 pencils · 1 booked". */
export function formatJobCounts({
  applicantCount = 0,
  pencilCount = 0,
  bookingCount = 0,
}: Job): string {
  const counts = [formatCount(applicantCount, "applicant"), formatCount(pencilCount, "pencil")];
  if (bookingCount > 0) counts.push(`${bookingCount} booked`);
  return counts.join(" · ");
}

export const ENDED_JOB_TAG = { label: "Ended", tone: "neutral" } as const;

/** Returns the tag that a production sees on its job. */
export function getJobStatusTag(job: Job, today: IsoDate) {
  const { status, holdCount = 0 } = job;
  if (holdCount > 0) {
    return { label: `${formatCount(holdCount, "hold")} to pay`, tone: "primary" as const };
  }
  if (status === "open" && hasJobEnded(job, today)) return ENDED_JOB_TAG;
  return { label: JOB_STATUS_LABELS[status], tone: JOB_STATUS_TONES[status] };
}
