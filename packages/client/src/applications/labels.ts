import type { Job, Pencil } from "@dailies/api/types.gen";
import type { ApplicationStatus } from "@dailies/rules/applications";
import type { IsoDate } from "@dailies/rules/dates";
import { hasJobEnded } from "@dailies/rules/jobs";
import { formatMoney } from "@dailies/rules/money";
import { formatCount } from "@dailies/rules/text";

export const NOTE_PREVIEW_LENGTH = 160;

export const APPLICATION_LABELS = {
  apply: "Apply",
  closed: "Declined applicants",
  decline: "Decline",
  note: "Note with your application",
  withdraw: "Withdraw application",
};

export const NO_APPLICANTS = {
  title: "No applicants yet",
  description: "Crew who apply appear here with their note.",
};

export const WITHDRAW_CONFIRMATION = {
  title: "Withdraw your application?",
  description: "You will not be able to apply to this job again.",
  confirmLabel: "Withdraw",
};

/** Returns the accessible names of an applicant's buttons. */
export function getApplicantLabels(displayName: string) {
  return { decline: `Decline ${displayName}`, message: `Message ${displayName}` };
}

export function getDeclineConfirmation(displayName: string) {
  return {
    title: `Decline ${displayName}?`,
    description: "They are told, and cannot apply to this job again.",
    confirmLabel: APPLICATION_LABELS.decline,
  };
}

/**
 * Returns the sentence that replaces the application form, or null when crew can apply.
 * `pencils` are their open and paid pencils on `job`.
 */
export function findApplicationNotice(
  job: Pick<Job, "status" | "application" | "dates" | "company" | "isUnlisted">,
  pencils: readonly Pick<Pencil, "status">[],
  today: IsoDate,
): string | null {
  if (pencils.some(({ status }) => status === "booked")) return "You’re booked for this job.";
  if (pencils.length > 0 && !job.application) {
    return `${job.company.name} has pencilled you, so there is no need to apply.`;
  }
  if (job.status === "cancelled") return "This job has been cancelled.";
  if (job.status === "filled") return "This job has been filled.";
  if (hasJobEnded(job, today)) return "This job’s dates have passed.";
  if (job.isUnlisted) {
    return `${job.company.name} is pencilling crew for this job directly, so there is no need to apply.`;
  }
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
