import { oc } from "@orpc/contract";
import * as z from "zod";

import { definePage, PageQuery } from "./paging";

export const AuditEntry = z
  .object({
    id: z.string(),
    action: z.string(),
    label: z.string(),
    summary: z.string().describe("Who or what the action concerned, and its reason."),
    path: z.string().nullable().describe("The screen of the record that it concerned."),
    staffEmail: z.string().nullable().describe("Null once that account is deleted."),
    createdAt: z.date(),
  })
  .meta({ id: "AuditEntry" });
export type AuditEntry = z.infer<typeof AuditEntry>;

export const auditContract = {
  list: oc
    .route({ method: "GET", path: "/staff/audit", summary: "List staff actions, newest first" })
    .input(PageQuery)
    .output(definePage(AuditEntry)),
};
