import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";
import { MAX_RATE_CARD_ROW_COUNT } from "@dailies/rules/rate-minimums";

import { DateField, DayRateField, DepartmentId, GradeId, gradeInDepartmentCheck } from "./fields";
import { defineChosenFile, defineFile, OptionalDatePart } from "./files";
import { definePage } from "./paging";

export const RateMinimum = z
  .object({
    department: z.string(),
    grade: z.string(),
    minDayRatePence: z.number(),
    effectiveFrom: z.string(),
  })
  .meta({ id: "RateMinimum" });
export type RateMinimum = z.infer<typeof RateMinimum>;

export const RateMinimumInput = z
  .object({
    department: DepartmentId,
    grade: GradeId,
    minDayRatePence: DayRateField,
    effectiveFrom: DateField,
  })
  .check(gradeInDepartmentCheck);

const RateCardInput = z.object({
  file: defineFile(LIMITS.rateCardBytes),
  effectiveFrom: OptionalDatePart.describe("Applies to rows without a date of their own."),
});
export type RateCardInput = z.infer<typeof RateCardInput>;

export const RateCardFormInput = RateCardInput.extend({
  file: defineChosenFile(LIMITS.rateCardBytes),
});

export const RateCardPreview = z
  .object({
    rows: z.array(RateMinimum),
    problems: z.array(z.object({ line: z.number(), message: z.string() })),
    dateNote: z.string().nullable().describe("Says how a date such as 01/04/2027 was read."),
  })
  .meta({ id: "RateCardPreview" });
export type RateCardPreview = z.infer<typeof RateCardPreview>;

export const rateMinimumsContract = {
  listCurrent: oc
    .route({ method: "GET", path: "/rate-minimums", summary: "List the minimums in force today" })
    .output(definePage(RateMinimum)),
  listScheduled: oc
    .route({
      method: "GET",
      path: "/staff/rate-minimums",
      summary: "List current and future minimums",
    })
    .output(definePage(RateMinimum)),
  save: oc
    .route({ method: "PUT", path: "/staff/rate-minimums", summary: "Set a minimum day rate" })
    .input(RateMinimumInput)
    .output(RateMinimum),
  remove: oc
    .route({
      method: "DELETE",
      path: "/staff/rate-minimums/{grade}/{effectiveFrom}",
      summary: "Remove a minimum day rate",
    })
    .input(z.object({ grade: GradeId, effectiveFrom: DateField }))
    .output(RateMinimum),
  preview: oc
    .route({
      method: "POST",
      path: "/staff/rate-minimums/preview",
      summary: "Read a CSV rate card without storing it",
    })
    .input(RateCardInput)
    .output(RateCardPreview),
  import: oc
    .route({
      method: "POST",
      path: "/staff/rate-minimums/import",
      summary: "Set several minimums, all or none",
    })
    .input(z.object({ rows: z.array(RateMinimumInput).max(MAX_RATE_CARD_ROW_COUNT) }))
    .output(z.object({ rowCount: z.number() })),
};
