import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  REPORT_SUBJECT_LABELS,
  type ReportSubjectType,
} from "@dailies/rules/reports";

export interface ReportSubject {
  subjectType: ReportSubjectType;
  subjectId: string;
}

export const REPORT_LABELS = {
  summary: "Our staff will look at it. Nobody else is told who reported it.",
  details: "Details",
  detailsHint: "Anything that would help us understand.",
  submit: "Send report",
};

export const REPORT_REASON_OPTIONS = REPORT_REASONS.map((value) => ({
  value,
  label: REPORT_REASON_LABELS[value],
}));

export function getReportLabel(subjectType: ReportSubjectType): string {
  return `Report ${REPORT_SUBJECT_LABELS[subjectType].toLowerCase()}`;
}

const HIDE_EFFECTS = {
  job: "The job is cancelled and its text removed. Its pencils are released; paid bookings stand.",
  message: "Both sides will see that the message was removed.",
  review: "The review stops showing and no longer counts towards the rating.",
};

export function getHideConfirmation(contentType: keyof typeof HIDE_EFFECTS) {
  return {
    title: `Hide this ${contentType}?`,
    description: `${HIDE_EFFECTS[contentType]} This cannot be undone. The report moves to Upheld.`,
    confirmLabel: "Hide",
  };
}
