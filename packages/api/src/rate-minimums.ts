import { oc } from "@orpc/contract";
import * as z from "zod";

import { DateField, DayRateField, DepartmentId, GradeId, gradeInDepartmentCheck } from "./fields";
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

export const rateMinimumsContract = {
  listCurrent: oc
    .route({ method: "GET", path: "/rate-minimums", summary: "List the minimums in force today" })
    .output(definePage(RateMinimum)),
  save: oc
    .route({ method: "PUT", path: "/staff/rate-minimums", summary: "Set a minimum day rate" })
    .input(RateMinimumInput)
    .output(RateMinimum),
};
