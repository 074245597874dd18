import { oc } from "@orpc/contract";
import * as z from "zod";

import { Account } from "./accounts";
import { AlertPrefs } from "./alert-prefs";
import { Badge } from "./badges";
import { Block } from "./blocks";
import { Booking } from "./bookings";
import { CrewCallSheet } from "./call-sheets";
import { Cancellation } from "./cancellations";
import { Company } from "./companies";
import { CrewListEntry } from "./crew-list";
import { Cv } from "./cvs";
import { Diary } from "./diary";
import { Invoice } from "./invoices";
import { Job } from "./jobs";
import { Notification } from "./notifications";
import { Pencil } from "./pencils";
import { Profile } from "./profiles";
import { Report } from "./reports";
import { Review } from "./reviews";
import { ShootSummary } from "./shoots";
import { Message, Thread } from "./threads";

const CrewData = z.object({
  profile: Profile,
  cv: Cv,
  badges: z.array(Badge),
  diary: Diary,
  callSheets: z.array(CrewCallSheet),
  unavailableDates: z.array(z.string()),
});

const ProductionData = z.object({
  company: Company,
  shoots: z.array(ShootSummary),
  crewList: z.array(CrewListEntry),
});

const WorkData = z.object({
  jobs: z.array(Job),
  pencils: z.array(Pencil),
  bookings: z.array(Booking.extend({ cancellations: z.array(Cancellation) })),
  invoices: z.array(Invoice),
  threads: z.array(Thread.extend({ messages: z.array(Message) })),
  reviewsWritten: z.array(Review),
  reviewsReceived: z.array(Review),
  blocks: z.array(Block),
});

/** Composed of the screens' own schemas, so it cannot hold a field that they do not. */
const DataExport = z.object({
  exportedAt: z.date(),
  account: Account,
  alertPrefs: AlertPrefs,
  notifications: z.array(Notification),
  reports: z.array(Report),
  ...CrewData.partial().shape,
  ...ProductionData.partial().shape,
  ...WorkData.partial().shape,
});
export type DataExport = z.infer<typeof DataExport>;

export const dataExportsContract = {
  get: oc
    .route({ method: "GET", path: "/me/export", summary: "Export own data" })
    .output(DataExport),
};
