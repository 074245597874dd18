import { oc } from "@orpc/contract";
import * as z from "zod";

import { APPLICATION_STATUSES } from "@dailies/rules/applications";
import { LIMITS } from "@dailies/rules/limits";

import { CrewCard } from "./crew";
import { defineOptionalText, Id, IdParam } from "./fields";
import { definePage, PageQuery } from "./paging";

export const Application = z
  .object({
    id: z.string(),
    jobId: z.string(),
    crewUserId: z.string(),
    note: z.string().nullable(),
    status: z.enum(APPLICATION_STATUSES),
    createdAt: z.date(),
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof Application>;

export const Applicant = Application.extend({ crew: CrewCard }).meta({ id: "Applicant" });
export type Applicant = z.infer<typeof Applicant>;

export const ApplicationInput = z.object({
  id: Id,
  note: defineOptionalText("Note", LIMITS.noteLength),
});
export type ApplicationInput = z.infer<typeof ApplicationInput>;

export const applicationsContract = {
  create: oc
    .route({ method: "POST", path: "/jobs/{id}/applications", summary: "Apply to a job" })
    .input(ApplicationInput)
    .output(Application),
  list: oc
    .route({ method: "GET", path: "/jobs/{id}/applications", summary: "List a job's applicants" })
    .input(PageQuery.extend({ id: Id }))
    .output(definePage(Applicant)),
  withdraw: oc
    .route({
      method: "POST",
      path: "/applications/{id}/withdraw",
      summary: "Withdraw an application",
    })
    .input(IdParam)
    .output(Application),
  decline: oc
    .route({ method: "POST", path: "/applications/{id}/decline", summary: "Decline an applicant" })
    .input(IdParam)
    .output(Application),
};
