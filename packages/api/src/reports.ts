import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";
import { REPORT_REASONS, REPORT_STATUSES, REPORT_SUBJECT_TYPES } from "@dailies/rules/reports";

import { defineText, Id, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";
import { Person, SuspensionInput } from "./suspensions";

export const Report = z
  .object({
    id: z.string(),
    subjectType: z.enum(REPORT_SUBJECT_TYPES),
    subjectId: z.string(),
    reason: z.enum(REPORT_REASONS),
    details: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof Report>;

export const StaffReport = Report.extend({
  status: z.enum(REPORT_STATUSES),
  content: z
    .string()
    .nullable()
    .describe(
      "The subject's text when it was reported. Null once its author's account is deleted.",
    ),
  isHidden: z.boolean(),
  reporter: Person,
  reportedPerson: Person.describe("The subject's author or, for a company or job, the owner."),
}).meta({ id: "StaffReport" });
export type StaffReport = z.infer<typeof StaffReport>;

export const ReportInput = z.object({
  subjectType: z.enum(REPORT_SUBJECT_TYPES, "Choose what to report."),
  subjectId: Id.describe("A user id for `crew`, a company id for `production`."),
  reason: z.enum(REPORT_REASONS, "Choose a reason."),
  details: defineText("Details", LIMITS.noteLength).default(""),
});
export type ReportInput = z.infer<typeof ReportInput>;

const ReportQuery = PageQuery.extend({ status: z.enum(REPORT_STATUSES).default("open") });
export type ReportQuery = z.infer<typeof ReportQuery>;

export const reportsContract = {
  create: oc
    .route({
      method: "POST",
      path: "/reports",
      summary: "Report a person, production, job, message or review to staff",
    })
    .input(ReportInput)
    .output(Report),
  list: oc
    .route({ method: "GET", path: "/staff/reports", summary: "List reports, newest first" })
    .input(ReportQuery)
    .output(definePage(StaffReport)),
  dismiss: oc
    .route({ method: "POST", path: "/staff/reports/{id}/dismiss", summary: "Dismiss a report" })
    .input(IdParam)
    .output(StaffReport),
  hide: oc
    .route({
      method: "POST",
      path: "/staff/reports/{id}/hide",
      summary: "Uphold a report and hide its job, message or review",
    })
    .input(IdParam)
    .output(StaffReport),
  suspend: oc
    .route({
      method: "POST",
      path: "/staff/reports/{id}/suspend",
      summary: "Uphold a report and suspend the reported person",
    })
    .input(SuspensionInput)
    .output(StaffReport),
};
