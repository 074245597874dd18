export const APPLICATION_STATUSES = ["applied", "withdrawn", "declined", "pencilled"] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, string> = {
  applied: "Applied",
  withdrawn: "Withdrawn",
  declined: "Declined",
  pencilled: "Pencilled",
};
