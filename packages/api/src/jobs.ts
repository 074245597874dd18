import { oc } from "@orpc/contract";
import * as z from "zod";

import { APPLICATION_STATUSES } from "@dailies/rules/applications";
import { JOB_STATUSES } from "@dailies/rules/jobs";
import { LIMITS } from "@dailies/rules/limits";

import { CompanySummary } from "./companies";
import {
  DateListField,
  DayRateField,
  defineLine,
  defineOptionalLine,
  defineText,
  DepartmentId,
  GradeId,
  gradeInDepartmentCheck,
  Id,
  IdParam,
  PostcodeField,
  TimeField,
} from "./fields";
import { HistoryEvent } from "./history";
import { definePage, PageQuery } from "./paging";

const PLACES_MESSAGE = `Places must be between 1 and ${LIMITS.jobPlaceCount}.`;

export const JobSummary = z
  .object({
    id: z.string(),
    shootId: z.string().nullable(),
    title: z.string(),
    department: z.string(),
    grade: z.string(),
    dates: z.array(z.string()),
    callTime: z.string().nullable(),
    postcode: z.string(),
    town: z.string(),
    status: z.enum(JOB_STATUSES),
  })
  .meta({ id: "JobSummary" });

export const Job = JobSummary.extend({
  companyId: z.string(),
  company: CompanySummary,
  dayRatePence: z.number(),
  description: z.string(),
  places: z.number(),
  isUnlisted: z.boolean().describe("For direct pencils only: no feed, alerts or applications."),
  poNumber: z.string().nullish().describe("Production only. Crew see it on their invoice."),
  shootName: z.string().nullish().describe("Production only."),
  createdAt: z.date(),
  distanceMiles: z.number().optional().describe("Crew only: whole miles from home."),
  application: z
    .object({ id: z.string(), status: z.enum(APPLICATION_STATUSES), note: z.string().nullable() })
    .nullish()
    .describe("Crew only: the caller's application."),
  applicantCount: z
    .number()
    .optional()
    .describe("Production only: applicants not withdrawn or declined."),
  pencilCount: z.number().optional().describe("Production only: open pencils."),
  holdCount: z.number().optional().describe("Production only: the holds that await payment."),
  bookingCount: z.number().optional().describe("Production only: paid bookings."),
  hasUpcomingBooking: z
    .boolean()
    .optional()
    .describe("Production only, and not in lists: a paid day today or later prevents cancelling."),
  supersededDates: z
    .array(z.string())
    .optional()
    .describe("Production only: those of `dates` that the shoot has moved from."),
  history: z
    .array(HistoryEvent)
    .optional()
    .describe("Production only, and not in lists: the latest 100 changes, oldest first."),
}).meta({ id: "Job" });
export type Job = z.infer<typeof Job>;

export const JobInput = z
  .object({
    title: defineLine("Title"),
    department: DepartmentId,
    grade: GradeId,
    dates: DateListField,
    callTime: TimeField.nullish(),
    postcode: PostcodeField,
    dayRatePence: DayRateField,
    description: defineText("Description", LIMITS.descriptionLength),
    places: z
      .int(PLACES_MESSAGE)
      .min(1, PLACES_MESSAGE)
      .max(LIMITS.jobPlaceCount, PLACES_MESSAGE)
      .optional(),
    poNumber: defineOptionalLine("PO number", LIMITS.poNumberLength),
    isUnlisted: z.boolean().optional(),
    status: z.enum(["draft", "open"], "Save the job as a draft or publish it."),
  })
  .check(gradeInDepartmentCheck);
export type JobInput = z.infer<typeof JobInput>;

const FeedQuery = PageQuery.extend({
  query: defineText("Search", LIMITS.nameLength).optional().describe("Any part of the title."),
});
export type FeedQuery = z.infer<typeof FeedQuery>;

const JobQuery = FeedQuery.extend({
  status: z.enum(JOB_STATUSES).optional(),
  upcomingOnly: z.boolean().optional().describe("Only jobs with a date today or later."),
});
export type JobQuery = z.infer<typeof JobQuery>;

export const jobsContract = {
  create: oc
    .route({ method: "POST", path: "/jobs", summary: "Post a job or save a draft" })
    .input(JobInput)
    .output(Job),
  list: oc
    .route({
      method: "GET",
      path: "/jobs",
      summary: "List the company's jobs or, for crew, the jobs applied to",
    })
    .input(JobQuery)
    .output(definePage(Job)),
  listFeed: oc
    .route({ method: "GET", path: "/feed", summary: "List open jobs that match the crew profile" })
    .input(FeedQuery)
    .output(definePage(Job)),
  get: oc
    .route({ method: "GET", path: "/jobs/{id}", summary: "Get a job" })
    .input(IdParam)
    .output(Job),
  update: oc
    .route({ method: "PUT", path: "/jobs/{id}", summary: "Edit a job or publish a draft" })
    .input(JobInput.safeExtend({ id: Id }))
    .output(Job),
  addPlace: oc
    .route({ method: "POST", path: "/jobs/{id}/places", summary: "Add one place to a job" })
    .input(IdParam)
    .output(Job),
  cancel: oc
    .route({ method: "POST", path: "/jobs/{id}/cancel", summary: "Cancel a job" })
    .input(IdParam)
    .output(Job),
};
