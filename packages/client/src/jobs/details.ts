import type { Job } from "@dailies/api/types.gen";
import { formatDates, summariseDates } from "@dailies/rules/date-format";
import { groupConsecutiveDates, type IsoDate, listDates } from "@dailies/rules/dates";
import { hasJobEnded, type JobStatus } from "@dailies/rules/jobs";
import { formatRate } from "@dailies/rules/money";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

import { ROLE_LABELS } from "../roles/labels";
import { formatJobLocation, JOB_LABELS, listJobDates } from "./labels";

const JOB_STATUS_NOTES: Record<Exclude<JobStatus, "open">, string> = {
  draft: "This is a draft. Crew cannot see it, or be pencilled, until you publish it.",
  filled: "Every place is booked. To book more crew, edit the job and add a place.",
  cancelled: "This job was cancelled. Duplicate it to post it again.",
};

/** Tells the production why nobody can be pencilled. Returns null while someone can be. */
export function findJobStatusNote(
  job: Pick<Job, "status" | "dates" | "supersededDates">,
  today: IsoDate,
): string | null {
  if (hasJobEnded(job, today) && (job.status === "open" || job.status === "filled")) {
    return "This job’s dates have passed. Duplicate it to post it again.";
  }
  return job.status === "open" ? null : JOB_STATUS_NOTES[job.status];
}

export const CANCEL_JOB_CONFIRMATION = {
  title: "Cancel this job?",
  description: "Its open pencils are released and its applicants are told. This cannot be undone.",
  confirmLabel: JOB_LABELS.cancel,
};

export const CANCEL_JOB_BLOCKED = {
  title: "This job has an upcoming booking",
  description: "To cancel this job, first ask to cancel each of its upcoming bookings.",
};

export const NO_JOB_PENCILS = {
  title: "No pencils yet",
  description: "A pencil holds someone’s dates until you pay.",
};

export const SEE_SUGGESTED_LABEL = "See suggested crew";

export type JobFactKind = "dates" | "callTime" | "location" | "rate" | "unlisted";

/** Lists the short facts that follow a job's title. */
export function listJobFacts(job: Job, today: IsoDate) {
  const facts: { kind: JobFactKind; text: string | null }[] = [
    { kind: "dates", text: summariseDates(listJobDates(job), today) },
    { kind: "callTime", text: job.callTime && `${job.callTime} call` },
    { kind: "location", text: formatJobLocation(job) },
    { kind: "rate", text: `${formatRate(job.dayRatePence)} a day` },
    { kind: "unlisted", text: job.isUnlisted ? "Unlisted" : null },
  ];
  return facts.filter(({ text }) => text !== null);
}

export function listJobDetails(job: Job, today: IsoDate) {
  return [
    { label: ROLE_LABELS.department, value: getDepartmentName(job.department) },
    { label: ROLE_LABELS.grade, value: getGradeName(job.grade) },
    toDatesDetail(listJobDates(job), today),
    { label: "Postcode", value: job.postcode },
    { label: "Places", value: String(job.places) },
  ];
}

/** Returns a labelled value with one line for each run of `dates`. */
export function toDatesDetail(dates: IsoDate[], today: IsoDate) {
  const lines = groupConsecutiveDates(dates).map(({ from, to }) =>
    formatDates(listDates(from, to), today),
  );
  return { label: formatCount(dates.length, "day"), value: lines.join("\n") };
}
