import type { Job } from "@dailies/api/types.gen";
import { formatDates, summariseDates } from "@dailies/rules/date-format";
import { groupConsecutiveDates, type IsoDate, listDates } from "@dailies/rules/dates";
import { formatDistance } from "@dailies/rules/distance";
import { JOB_STATUS_LABELS, type JobStatus } from "@dailies/rules/jobs";
import { formatRate } from "@dailies/rules/money";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

const JOB_STATUS_TONES = {
  draft: "neutral",
  open: "free",
  filled: "booked",
  cancelled: "danger",
} as const satisfies Record<JobStatus, string>;

/** Tells the production why nobody can be pencilled. */
export const JOB_STATUS_NOTES: Record<Exclude<JobStatus, "open">, string> = {
  draft: "This is a draft. Crew cannot see it, or be pencilled, until you publish it.",
  filled: "Every place is booked. To book more crew, edit the job and add a place.",
  cancelled: "This job was cancelled. Duplicate it to post it again.",
};

export const CANCEL_JOB_CONFIRMATION = {
  title: "Cancel this job?",
  description: "Its open pencils are released and its applicants are told. This cannot be undone.",
  confirmLabel: "Cancel job",
};

export const NO_JOB_PENCILS = {
  title: "No pencils yet",
  description: "Pencil someone from Suggested or Applicants to hold their dates.",
};

export type JobFactKind = "dates" | "callTime" | "location" | "rate" | "unlisted";

function formatJobLocation({ town, postcode, distanceMiles }: Job): string {
  if (distanceMiles !== undefined) return `${town} · ${formatDistance(distanceMiles)}`;
  const [district] = postcode.split(" ");
  return `${town}, ${district}`;
}

/** Example: "Wed 3 – Fri 5 March · Iver · 12 miles". */
export function describeJob(job: Job, today: IsoDate): string {
  return `${summariseDates(job.dates, today)} · ${formatJobLocation(job)}`;
}

/** Lists the short facts that follow a job's title. */
export function listJobFacts(job: Job, today: IsoDate) {
  const facts: { kind: JobFactKind; text: string | null }[] = [
    { kind: "dates", text: summariseDates(job.dates, today) },
    { kind: "callTime", text: job.callTime && `${job.callTime} call` },
    { kind: "location", text: formatJobLocation(job) },
    { kind: "rate", text: `${formatRate(job.dayRatePence)} a day` },
    { kind: "unlisted", text: job.isUnlisted ? "Unlisted" : null },
  ];
  return facts.filter(({ text }) => text !== null);
}

export function listJobDetails(job: Job, today: IsoDate) {
  const dateLines = groupConsecutiveDates(job.dates).map(({ from, to }) =>
    formatDates(listDates(from, to), today),
  );
  return [
    { label: "Department", value: getDepartmentName(job.department) },
    { label: "Grade", value: getGradeName(job.grade) },
    { label: formatCount(job.dates.length, "day"), value: dateLines.join("\n") },
    { label: "Postcode", value: job.postcode },
    { label: "Places", value: String(job.places) },
  ];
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

export function getJobStatusTag(status: JobStatus) {
  return { label: JOB_STATUS_LABELS[status], tone: JOB_STATUS_TONES[status] };
}
