import type { Job } from "@dailies/api/types.gen";
import { APPLICATION_STATUS_LABELS, type ApplicationStatus } from "@dailies/rules/applications";
import type { IsoDate } from "@dailies/rules/dates";
import { isJobUrgent, JOB_STATUS_LABELS } from "@dailies/rules/jobs";
import { formatMoney } from "@dailies/rules/money";
import { formatCount } from "@dailies/rules/text";

const APPLICATION_STATUS_TONES = {
  applied: "free",
  pencilled: "primary",
  withdrawn: "neutral",
  declined: "neutral",
} as const satisfies Record<ApplicationStatus, string>;

export const NO_APPLICANTS = {
  title: "No applicants yet",
  description:
    "Crew who apply appear here with their note. You can also pencil anyone in Suggested.",
};

export const WITHDRAW_CONFIRMATION = {
  title: "Withdraw your application?",
  description: "You will not be able to apply to this job again.",
  confirmLabel: "Withdraw",
};

export function getDeclineConfirmation(displayName: string) {
  return {
    title: `Decline ${displayName}?`,
    description: "They are told, and cannot apply to this job again.",
    confirmLabel: "Decline",
  };
}

export function getApplicationTag(status: ApplicationStatus) {
  return { label: APPLICATION_STATUS_LABELS[status], tone: APPLICATION_STATUS_TONES[status] };
}

/** Returns the tag that crew see on a job. A closed job's status outranks their application's. */
export function getCrewJobTag({ status, application, dates }: Job, today: IsoDate) {
  if (status !== "open") return { label: JOB_STATUS_LABELS[status], tone: "neutral" as const };
  if (application) return getApplicationTag(application.status);
  return isJobUrgent({ dates }, today) ? { label: "Urgent", tone: "danger" as const } : null;
}

/** Returns the sentence that replaces the application form, or null when crew can apply. */
export function findApplicationNotice(
  job: Pick<Job, "status" | "application" | "dates" | "company" | "isUnlisted">,
  today: IsoDate,
): string | null {
  if (job.status === "cancelled") return "This job has been cancelled.";
  if (job.status === "filled") return "This job has been filled.";
  if (job.dates.every((date) => date < today)) return "This job’s dates have passed.";
  if (job.isUnlisted)
    return `${job.company.name} is pencilling crew for this job directly, so there is no need to apply.`;
  if (!job.application) return null;
  const notices: Record<ApplicationStatus, string> = {
    applied: `You have applied. We’ll tell you when ${job.company.name} answers.`,
    pencilled: `${job.company.name} answered your application with a pencil.`,
    withdrawn: "You withdrew your application, so you cannot apply again.",
    declined: `${job.company.name} declined your application.`,
  };
  return notices[job.application.status];
}

export function describeJobPay({ dates, dayRatePence }: Job): string {
  return `${formatMoney(dates.length * dayRatePence)} for ${formatCount(dates.length, "day")}. You keep all of it.`;
}
