import { addDays, haveDatesPassed, type IsoDate } from "./dates";
import { listCurrentDates } from "./shoots";

export const JOB_STATUSES = ["draft", "open", "filled", "cancelled"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const JOB_STATUS_LABELS: Record<JobStatus, string> = {
  draft: "Draft",
  open: "Open",
  filled: "Filled",
  cancelled: "Cancelled",
};

export function isJobUrgent({ dates }: { dates: readonly IsoDate[] }, today: IsoDate): boolean {
  return dates.includes(today) || dates.includes(addDays(today, 1));
}

/** `supersededDates` is omitted where `dates` already excludes them. */
export function hasJobEnded(
  {
    dates,
    supersededDates = [],
  }: { dates: readonly IsoDate[]; supersededDates?: readonly IsoDate[] },
  today: IsoDate,
): boolean {
  return haveDatesPassed(listCurrentDates({ dates, supersededDates }), today);
}
