export const APPLICATION_STATUSES = ["applied", "withdrawn", "declined", "pencilled"] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  applied: "Applied",
  withdrawn: "Withdrawn",
  declined: "Declined",
  pencilled: "Pencilled",
};

/** The applications that a job counts, and lists first. */
export const ACTIVE_APPLICATION_STATUSES: ApplicationStatus[] = ["applied", "pencilled"];

/** Precedes the id in a cursor that is past a job's active applications. */
export const DECLINED_CURSOR_PREFIX = "declined_";
