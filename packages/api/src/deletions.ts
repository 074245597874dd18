import { oc } from "@orpc/contract";
import * as z from "zod";

const DeletionBlocker = z.object({ code: z.string(), message: z.string(), bookingId: z.string() });
export type DeletionBlocker = z.infer<typeof DeletionBlocker>;

export const DeletionPreview = z
  .object({
    blocker: DeletionBlocker.nullable().describe("Why deletion would be refused now."),
    hasColleagues: z.boolean().describe("If true, the company would continue."),
    hasActiveColleague: z.boolean().describe("If true, the company's open jobs would continue."),
  })
  .meta({ id: "DeletionPreview" });
export type DeletionPreview = z.infer<typeof DeletionPreview>;

export const deletionsContract = {
  preview: oc
    .route({ method: "GET", path: "/me/deletion", summary: "Preview the deletion of own account" })
    .output(DeletionPreview),
  deleteAccount: oc
    .route({ method: "DELETE", path: "/me", summary: "Delete own account" })
    .output(z.object({})),
};
