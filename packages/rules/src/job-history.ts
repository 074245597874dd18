import { formatList } from "./text";

const JOB_EVENT_LABELS = {
  "job.draft": "Draft saved",
  "job.publish": "Job published",
  "job.edit": "Job edited",
  "job.move": "Dates moved with the shoot",
  "job.fill": "Job filled",
  "job.reopen": "Job reopened",
  "job.cancel": "Job cancelled",
};

export type JobEventType = keyof typeof JOB_EVENT_LABELS;

/** The fields whose edits are recorded. A change of department also changes the grade. */
export const JOB_HISTORY_FIELDS = [
  { name: "title", label: "title" },
  { name: "grade", label: "grade" },
  { name: "dates", label: "dates" },
  { name: "callTime", label: "call time" },
  { name: "postcode", label: "location" },
  { name: "dayRatePence", label: "day rate" },
  { name: "places", label: "places" },
  { name: "description", label: "description" },
  { name: "poNumber", label: "PO number" },
  { name: "isUnlisted", label: "listing" },
] as const;

/** Example: "Job edited: dates and day rate". */
export function describeJobEvent(event: { type: JobEventType; editedFields: string[] }): string {
  const labels = JOB_HISTORY_FIELDS.filter(({ name }) => event.editedFields.includes(name)).map(
    ({ label }) => label,
  );
  const eventLabel = JOB_EVENT_LABELS[event.type];
  return labels.length > 0 ? `${eventLabel}: ${formatList(labels)}` : eventLabel;
}
