import type { NotificationView } from "@dailies/db/queries/notifications";
import type { PencilStatus } from "@dailies/rules/pencils";

/** A stored notification with its display strings. A string is empty if its record is not referenced. */
export interface TemplateValues extends NotificationView {
  jobTitle: string;
  companyName: string;
  crewName: string;
  /** The pencil's dates and day rate or, without a pencil, the job's. */
  dates: string;
  dayRate: string;
  /** What the booking pays a crew reader, or costs a production reader. */
  amount: string;
  /** The status at `now`, with expiry applied. */
  pencilStatus: PencilStatus | null;
  isForCrew: boolean;
  now: Date;
}

export interface NotificationContent {
  title: string;
  body: string;
  path: string;
  /** The label of the mail's button. */
  action: string;
  /** True once later events have made the text wrong. Mail and push then drop it at delivery. */
  isStale?: boolean;
}

export type Template = (values: TemplateValues) => NotificationContent;
