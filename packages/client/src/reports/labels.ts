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

export const REPORT_SUMMARY = "Our staff will look at it. Nobody else is told who reported it.";

export const REPORT_DETAILS_HINT = "Optional. Anything that would help us understand.";

export const REPORT_REASON_OPTIONS = REPORT_REASONS.map((value) => ({
  value,
  label: REPORT_REASON_LABELS[value],
}));

export function getReportLabel(subjectType: ReportSubjectType): string {
  return `Report ${REPORT_SUBJECT_LABELS[subjectType].toLowerCase()}`;
}
