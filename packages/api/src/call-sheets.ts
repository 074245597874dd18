import { oc } from "@orpc/contract";
import * as z from "zod";

import { CALL_SHEET_NOTES_LENGTH, CALL_STATUSES } from "@dailies/rules/call-sheets";
import { LIMITS } from "@dailies/rules/limits";

import { Contact } from "./accounts";
import { CrewSummary } from "./crew";
import { DateField, defineRequiredText, defineText, Id, IdParam, TimeField } from "./fields";
import { definePage } from "./paging";

/** @public Exported for scripts/generate.ts, which names its type. */
export const CallSheetDay = z
  .object({
    date: z.string(),
    bookedCount: z.number(),
    sentCount: z.number(),
    confirmedCount: z.number(),
  })
  .meta({ id: "CallSheetDay" });

const CallSheetDays = z.object({ shootName: z.string(), days: z.array(CallSheetDay) });
export type CallSheetDays = z.infer<typeof CallSheetDays>;

export const CrewCall = z
  .object({
    bookingId: z.string(),
    grade: z.string(),
    crew: CrewSummary,
    contact: Contact.nullable(),
    callTime: z.string().nullable().describe("Until it is sent, the job's call time."),
    status: z.enum(CALL_STATUSES),
  })
  .meta({ id: "CrewCall" });
export type CrewCall = z.infer<typeof CrewCall>;

const CallSheetDetails = z.object({
  shootName: z.string(),
  companyName: z.string(),
  date: z.string(),
  address: z.string(),
  notes: z.string(),
});
export type CallSheetDetails = z.infer<typeof CallSheetDetails>;

/** The production's view of one day. */
export const CallSheet = CallSheetDetails.extend({
  shootId: z.string(),
  sent: z
    .object({ id: z.string(), sentAt: z.date(), senderName: z.string() })
    .nullable()
    .describe("The stored call sheet. While it is null, the address is a suggestion."),
  calls: z.array(CrewCall),
}).meta({ id: "CallSheet" });
export type CallSheet = z.infer<typeof CallSheet>;

/** One crew member's view of one day. It holds nothing about other crew. */
export const CrewCallSheet = CallSheetDetails.extend({
  id: z.string(),
  bookingId: z.string(),
  grade: z.string(),
  callTime: z.string(),
  revision: z.number(),
  status: z.enum(CALL_STATUSES),
  sentAt: z.date(),
  contact: Contact.nullable().describe("The production's contact."),
}).meta({ id: "CrewCallSheet" });
export type CrewCallSheet = z.infer<typeof CrewCallSheet>;

const ShootDayParam = z.object({ id: Id, date: DateField });
export type ShootDayParam = z.infer<typeof ShootDayParam>;

export const CallSheetInput = z.object({
  address: defineRequiredText("Address", LIMITS.addressLength),
  notes: defineText("Notes", CALL_SHEET_NOTES_LENGTH),
  callTimes: z
    .record(z.string(), TimeField, "Enter each person’s call time.")
    .describe("Keyed by booking id."),
});
export type CallSheetInput = z.infer<typeof CallSheetInput>;

export const callSheetsContract = {
  listDays: oc
    .route({
      method: "GET",
      path: "/shoots/{id}/call-sheets",
      summary: "Count sent and confirmed calls on each day",
    })
    .input(IdParam)
    .output(CallSheetDays),
  getDay: oc
    .route({
      method: "GET",
      path: "/shoots/{id}/call-sheets/{date}",
      summary: "Get a day's call sheet",
    })
    .input(ShootDayParam)
    .output(CallSheet),
  send: oc
    .route({
      method: "PUT",
      path: "/shoots/{id}/call-sheets/{date}",
      summary: "Send a call sheet to those for whom it is new or changed",
    })
    .input(ShootDayParam.extend(CallSheetInput.shape))
    .output(CallSheet),
  remind: oc
    .route({
      method: "POST",
      path: "/shoots/{id}/call-sheets/{date}/remind",
      summary: "Remind crew who have not confirmed",
    })
    .input(ShootDayParam)
    .output(CallSheet),
  exportCostReport: oc
    .route({
      method: "GET",
      path: "/shoots/{id}/cost-report",
      summary: "Export a shoot's costs as CSV",
    })
    .input(IdParam)
    .output(z.file().mime("text/csv;charset=utf-8")),
  list: oc
    .route({
      method: "GET",
      path: "/call-sheets",
      summary: "List own next 100 call sheets, from yesterday",
    })
    .output(definePage(CrewCallSheet)),
  get: oc
    .route({ method: "GET", path: "/call-sheets/{id}", summary: "Get own call sheet" })
    .input(IdParam)
    .output(CrewCallSheet),
  confirm: oc
    .route({
      method: "POST",
      path: "/call-sheets/{id}/confirm",
      summary: "Confirm the revision that was read",
    })
    .input(IdParam.extend({ revision: z.int32("Open the call sheet again, then confirm.") }))
    .output(CrewCallSheet),
  getPdf: oc
    .route({
      method: "GET",
      path: "/call-sheets/{id}/pdf",
      summary: "Get the caller's view of a call sheet as a PDF",
    })
    .input(IdParam)
    .output(z.file().mime("application/pdf")),
};
