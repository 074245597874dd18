export const REPORT_SUBJECT_TYPES = ["crew", "production", "job", "message", "review"] as const;
export type ReportSubjectType = (typeof REPORT_SUBJECT_TYPES)[number];

export const REPORT_SUBJECT_LABELS: Record<ReportSubjectType, string> = {
  crew: "Person",
  production: "Production",
  job: "Job",
  message: "Message",
  review: "Review",
};

export const REPORT_REASONS = ["abuse", "scam", "misleading", "unsafe", "other"] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  abuse: "Abuse or harassment",
  scam: "Spam or a scam",
  misleading: "False or misleading",
  unsafe: "Unsafe or unlawful work",
  other: "Something else",
};

export const REPORT_STATUSES = ["open", "dismissed", "upheld"] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  open: "Open",
  dismissed: "Dismissed",
  upheld: "Upheld",
};

/** The user-facing text that replaces content hidden by staff. */
export const HIDDEN_TEXT = {
  jobTitle: "Job removed by Dailies",
  message: "This message was removed by Dailies.",
} as const;

/** An account is not content: it is hidden by suspension. */
export function isContentType(type: ReportSubjectType): type is "job" | "message" | "review" {
  return type !== "crew" && type !== "production";
}
