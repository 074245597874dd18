import { oc } from "@orpc/contract";
import * as z from "zod";

import { APPLICATION_STATUSES, DECLINED_CURSOR_PREFIX } from "@dailies/rules/applications";
import { LIMITS } from "@dailies/rules/limits";

import { CrewCard } from "./crew";
import { defineOptionalText, Id, IdParam } from "./fields";
import { definePage, INVALID_CURSOR_MESSAGE, PageQuery } from "./paging";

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

const ApplicantQuery = PageQuery.extend({
  id: Id,
  cursor: z
    .templateLiteral([z.enum(["", DECLINED_CURSOR_PREFIX]), z.uuid()], INVALID_CURSOR_MESSAGE)
    .optional(),
});

export const applicationsContract = {
  create: oc
    .route({ method: "POST", path: "/jobs/{id}/applications", summary: "Apply to a job" })
    .input(ApplicationInput)
    .output(Application),
  list: oc
    .route({
      method: "GET",
      path: "/jobs/{id}/applications",
      summary: "List a job's applicants, newest first, with the declined ones last",
      description: "An applicant who is declined between two page requests is listed again.",
    })
    .input(ApplicantQuery)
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
