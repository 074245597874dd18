import type { NotificationView } from "@dailies/db/queries/notifications";

/** A stored notification with its display strings. A string is empty if its record is not referenced. */
export interface TemplateValues extends NotificationView {
  jobTitle: string;
  companyName: string;
  crewName: string;
  /** The pencil's dates and day rate or, without a pencil, the job's. */
  dates: string;
  dayRate: string;
  isForCrew: boolean;
  now: Date;
}

export type Template = (values: TemplateValues) => { title: string; body: string; path: string };
