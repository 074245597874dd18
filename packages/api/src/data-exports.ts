import { oc } from "@orpc/contract";
import * as z from "zod";

import { DATA_ARCHIVE_TYPE } from "@dailies/rules/data-exports";

import { Account } from "./accounts";
import { AlertPrefs } from "./alert-prefs";
import { Applicant } from "./applications";
import { Badge } from "./badges";
import { Block } from "./blocks";
import { Booking } from "./bookings";
import { CallSheet, CrewCallSheet } from "./call-sheets";
import { Cancellation } from "./cancellations";
import { Colleagues, Invitation } from "./colleagues";
import { Company } from "./companies";
import { CrewListEntry } from "./crew-list";
import { Cv } from "./cvs";
import { Diary } from "./diary";
import { Invoice } from "./invoices";
import { Job } from "./jobs";
import { Notification } from "./notifications";
import { PayoutStatus } from "./payouts";
import { PencilDetail } from "./pencils";
import { Profile } from "./profiles";
import { Report } from "./reports";
import { Review } from "./reviews";
import { ShootSummary } from "./shoots";
import { Message, Thread } from "./threads";

const CrewData = z.object({
  profile: Profile,
  cv: Cv,
  badges: z.array(Badge),
  payouts: PayoutStatus,
  diary: Diary.describe("Includes past blocks and outside pencils."),
  callSheets: z.array(CrewCallSheet),
  unavailableDates: z.array(z.string()),
});

const ProductionData = z.object({
  company: Company,
  colleagues: Colleagues,
  shoots: z.array(ShootSummary),
  sentCallSheets: z.array(CallSheet),
  applicants: z.array(Applicant),
  crewList: z.array(CrewListEntry),
});

const WorkData = z.object({
  jobs: z.array(Job),
  pencils: z.array(PencilDetail),
  bookings: z.array(Booking.extend({ cancellations: z.array(Cancellation) })),
  invoices: z.array(Invoice),
  threads: z.array(Thread.extend({ messages: z.array(Message) })),
  reviewsWritten: z.array(Review),
  reviewsReceived: z.array(Review),
  blocks: z.array(Block),
});

/** Composed of the screens' own schemas, so it cannot hold a field that they do not. */
export const DataExport = z.object({
  exportedAt: z.date(),
  account: Account,
  alertPrefs: AlertPrefs,
  notifications: z.array(Notification),
  invitations: z.array(Invitation),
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
  getArchive: oc
    .route({
      method: "GET",
      path: "/me/export/archive",
      summary: "Export own data and uploaded files as a ZIP file",
    })
    .output(z.file().mime(DATA_ARCHIVE_TYPE)),
};
