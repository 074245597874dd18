import { addDays, type IsoDate } from "./dates";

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

export function hasJobEnded({ dates }: { dates: readonly IsoDate[] }, today: IsoDate): boolean {
  return dates.every((date) => date < today);
}
