import { oc } from "@orpc/contract";
import * as z from "zod";

import { BADGE_STATUSES, BADGE_TYPES, isExpiryOptional } from "@dailies/rules/badges";
import { LIMITS } from "@dailies/rules/limits";

import { CrewSummary } from "./crew";
import { defineRequiredText, IdParam } from "./fields";
import { defineChosenFile, defineFile, OptionalDatePart } from "./files";
import { definePage, PageQuery } from "./paging";

export const Badge = z
  .object({
    id: z.string().nullable().describe("Identifies one upload. Null while the status is none."),
    type: z.enum(BADGE_TYPES),
    status: z.enum(BADGE_STATUSES),
    documentUrl: z.string().nullable().describe("Readable by the owner and by staff."),
    expiresOn: z.string().nullable(),
    reason: z.string().nullable(),
    reviewedAt: z.date().nullable(),
  })
  .meta({ id: "Badge" });
export type Badge = z.infer<typeof Badge>;

export const PendingBadge = z
  .object({
    id: z.string(),
    crewUserId: z.string(),
    crew: CrewSummary,
    tradingName: z.string().nullable(),
    type: z.enum(BADGE_TYPES),
    documentUrl: z.string(),
    documentContentType: z.string(),
    expiresOn: z.string().nullable(),
    uploadedAt: z.date(),
  })
  .meta({ id: "PendingBadge" });
export type PendingBadge = z.infer<typeof PendingBadge>;

const BadgeTypeParam = z.object({ type: z.enum(BADGE_TYPES, "That is not a type of badge.") });

const BadgeDetails = BadgeTypeParam.extend({
  expiresOn: OptionalDatePart.describe("A date. Only a DBS check may have none."),
}).refine(({ type, expiresOn }) => expiresOn !== undefined || isExpiryOptional(type), {
  path: ["expiresOn"],
  error: "Enter the expiry date on the document.",
});

const BadgeInput = BadgeDetails.safeExtend({ document: defineFile(LIMITS.uploadBytes) });
export type BadgeInput = z.infer<typeof BadgeInput>;

export const BadgeFormInput = BadgeDetails.safeExtend({
  document: defineChosenFile(LIMITS.uploadBytes),
});

export const BadgeRejectionInput = IdParam.extend({
  reason: defineRequiredText("A reason", LIMITS.noteLength),
});
export type BadgeRejectionInput = z.infer<typeof BadgeRejectionInput>;

export const badgesContract = {
  list: oc
    .route({ method: "GET", path: "/badges", summary: "List own badges, one for each type" })
    .output(definePage(Badge)),
  upload: oc
    .route({ method: "PUT", path: "/badges/{type}", summary: "Upload a document to be verified" })
    .input(BadgeInput)
    .output(Badge),
  remove: oc
    .route({ method: "DELETE", path: "/badges/{type}", summary: "Remove a badge and its document" })
    .input(BadgeTypeParam)
    .output(Badge),
  listPending: oc
    .route({ method: "GET", path: "/staff/badges", summary: "List pending uploads, oldest first" })
    .input(PageQuery)
    .output(definePage(PendingBadge)),
  approve: oc
    .route({ method: "POST", path: "/staff/badges/{id}/approve", summary: "Approve an upload" })
    .input(IdParam)
    .output(Badge),
  reject: oc
    .route({ method: "POST", path: "/staff/badges/{id}/reject", summary: "Reject an upload" })
    .input(BadgeRejectionInput)
    .output(Badge),
};
