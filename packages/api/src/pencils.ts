import { oc } from "@orpc/contract";
import * as z from "zod";

import { EXPIRY_HOURS, PENCIL_STATUSES } from "@dailies/rules/pencils";

import { CompanySummary } from "./companies";
import { CrewParty } from "./crew";
import { DateListField, DayRateField, Id, IdParam } from "./fields";
import { HistoryEvent } from "./history";
import { JobSummary } from "./jobs";
import { definePage, PageQuery } from "./paging";
import { KitListField } from "./profiles";

export const Price = z
  .object({
    subtotalPence: z.number(),
    vatPence: z.number(),
    commissionPence: z.number(),
    totalPence: z.number(),
  })
  .meta({ id: "Price" });

export const Pencil = z
  .object({
    id: z.string(),
    jobId: z.string(),
    crewUserId: z.string(),
    job: JobSummary,
    company: CompanySummary,
    crew: CrewParty,
    dates: z.array(z.string()),
    dayRatePence: z.number(),
    kit: z.array(z.object({ name: z.string(), dailyHirePence: z.number() })),
    kitPence: z.number(),
    price: Price,
    status: z.enum(PENCIL_STATUSES),
    rank: z
      .number()
      .nullable()
      .describe("1 is first pencil; the worst over its dates. Null once ended."),
    isCapturing: z.boolean().describe("True while payment is going through."),
    lostDates: z
      .array(z.string())
      .describe("The dates whose booking elsewhere released this pencil."),
    hasChallenged: z.boolean().describe("True once this pencil has challenged those ahead of it."),
    isChallenged: z.boolean().describe("True once a later pencil has challenged this one."),
    renewalHours: z.number().nullable().describe("The hours of an unanswered renewal request."),
    counterOffer: z.object({ dates: z.array(z.string()), dayRatePence: z.number() }).nullable(),
    replacedById: z.string().nullable().describe("The pencil that re-offered this one."),
    bookingId: z.string().nullable(),
    isRefunded: z
      .boolean()
      .describe("True once its booking is refunded. The status stays `booked`."),
    expiresAt: z.date(),
    createdAt: z.date(),
  })
  .meta({ id: "Pencil" });
export type Pencil = z.infer<typeof Pencil>;

export const PencilDetail = Pencil.extend({ history: z.array(HistoryEvent) }).meta({
  id: "PencilDetail",
});
export type PencilDetail = z.infer<typeof PencilDetail>;

export const PencilInput = z.object({
  jobId: Id,
  crewUserId: Id,
  dates: DateListField,
  dayRatePence: DayRateField,
  expiresInHours: z.literal(EXPIRY_HOURS, "Choose an expiry of 24, 48 or 72 hours."),
  kit: KitListField.default([]).describe(
    "Items of the crew member's kit list. The hire comes from the profile.",
  ),
});
export type PencilInput = z.infer<typeof PencilInput>;

const PencilQuery = PageQuery.extend({
  jobId: Id.optional(),
  openOnly: z.boolean().default(false),
});
export type PencilQuery = z.infer<typeof PencilQuery>;

const HoldSummary = z
  .object({
    holdCount: z.number(),
    firstToExpire: z
      .object({ pencilId: z.string(), crewName: z.string(), expiresAt: z.date() })
      .nullable(),
  })
  .meta({ id: "HoldSummary" });
export type HoldSummary = z.infer<typeof HoldSummary>;

const pencilById = oc.input(IdParam).output(PencilDetail);

export const pencilsContract = {
  offer: oc
    .route({ method: "POST", path: "/pencils", summary: "Offer a pencil" })
    .input(PencilInput)
    .output(PencilDetail),
  list: oc
    .route({ method: "GET", path: "/pencils", summary: "List own pencils, newest first" })
    .input(PencilQuery)
    .output(definePage(Pencil)),
  getHoldSummary: oc
    .route({
      method: "GET",
      path: "/pencils/hold-summary",
      summary: "Summarise the company's holds that await payment",
    })
    .output(HoldSummary),
  get: pencilById.route({ method: "GET", path: "/pencils/{id}", summary: "Get a pencil" }),
  accept: pencilById.route({
    method: "POST",
    path: "/pencils/{id}/accept",
    summary: "Accept the hold",
  }),
  decline: pencilById.route({
    method: "POST",
    path: "/pencils/{id}/decline",
    summary: "Decline a pencil",
  }),
  release: pencilById.route({
    method: "POST",
    path: "/pencils/{id}/release",
    summary: "Release a pencil",
  }),
};
