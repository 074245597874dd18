import { oc, type OpenAPI, type Route } from "@orpc/contract";
import * as z from "zod";

import { DATA_ARCHIVE_TYPE } from "@dailies/rules/data-exports";
import { PAYMENT_OUTCOMES } from "@dailies/rules/payments";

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

const BillingParty = z.object({
  name: z.string(),
  address: z.string().nullable(),
  vatNumber: z.string().nullable(),
});

/** Adds what only the PDF shows, because an archive omits the PDFs of old invoices. */
const FullInvoice = Invoice.extend({
  supplier: BillingParty,
  customer: BillingParty,
  dates: z.array(z.string()),
  lines: z.array(
    z.object({ description: z.string(), quantity: z.number(), unitPence: z.number() }),
  ),
});

const RefundedCallSheet = CrewCallSheet.pick({
  bookingId: true,
  date: true,
  callTime: true,
  sentAt: true,
}).extend({ confirmedAt: z.date().nullable() });

const Payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  payerUserId: z.string(),
  totalPence: z.number(),
  outcome: z.enum(PAYMENT_OUTCOMES),
  createdAt: z.date(),
});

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
  payments: z.array(Payment),
  crewList: z.array(CrewListEntry),
});

const WorkData = z.object({
  jobs: z.array(Job),
  pencils: z.array(PencilDetail),
  bookings: z.array(Booking.extend({ cancellations: z.array(Cancellation) })),
  invoices: z.array(FullInvoice),
  refundedCallSheets: z.array(RefundedCallSheet),
  threads: z.array(Thread.extend({ messages: z.array(Message) })),
  reviewsWritten: z.array(Review),
  reviewsReceived: z.array(Review),
  blocks: z.array(Block),
});

/** Records that involve other people use the screens' own schemas, and so reveal no more. */
export const DataExport = z
  .object({
    exportedAt: z.date(),
    account: Account,
    sessions: z.array(z.object({ createdAt: z.date(), expiresAt: z.date() })),
    alertPrefs: AlertPrefs,
    notifications: z.array(Notification),
    invitations: z.array(Invitation),
    reports: z.array(Report),
    ...CrewData.partial().shape,
    ...ProductionData.partial().shape,
    ...WorkData.partial().shape,
  })
  .meta({ id: "DataExport" });
export type DataExport = z.infer<typeof DataExport>;

/** A stream has no JSON Schema, so `content` describes the response in the OpenAPI document. */
function defineStreamedRoute(route: Route, content: OpenAPI.ResponseObject["content"]) {
  return oc
    .route({
      ...route,
      outputStructure: "detailed",
      spec: (operation) => ({ ...operation, responses: { 200: { description: "OK", content } } }),
    })
    .output(
      z.object({
        headers: z.object({
          "content-type": z.string(),
          "content-disposition": z.string().optional(),
        }),
        body: z.custom<AsyncIterable<Uint8Array>>(),
      }),
    );
}

export const dataExportsContract = {
  get: defineStreamedRoute(
    { method: "GET", path: "/me/export", summary: "Export own data" },
    { "application/json": { schema: { $ref: "#/components/schemas/DataExport" } } },
  ),
  getArchive: defineStreamedRoute(
    {
      method: "GET",
      path: "/me/export/archive",
      summary: "Export own data, uploaded files and invoice PDFs as a ZIP file",
    },
    { [DATA_ARCHIVE_TYPE]: { schema: { type: "string", contentMediaType: DATA_ARCHIVE_TYPE } } },
  ),
};
