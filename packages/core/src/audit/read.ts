import type { AuditEntry } from "@dailies/api/audit";
import type { Page, PageQuery } from "@dailies/api/paging";
import { type AuditView, listAuditViews } from "@dailies/db/queries/audit";
import { AUDIT_ACTIONS, type AuditActionDefinition } from "@dailies/rules/audit";

import { assertStaff } from "../access";
import type { ActorContext } from "../context";
import { mapPage } from "../paging";

function toAuditEntry({ details, staff, crewName, companyName, ...entry }: AuditView): AuditEntry {
  const { label, describe, getPath }: AuditActionDefinition = AUDIT_ACTIONS[entry.action];
  const reason = details.reason && `“${details.reason}”`;
  return {
    ...entry,
    label,
    summary: [crewName ?? companyName, describe?.(details), reason].filter(Boolean).join(" · "),
    path: getPath?.(details) ?? null,
    staffEmail: staff.deletedAt ? null : staff.email,
  };
}

export async function listAuditEntries(
  { db, actor }: ActorContext,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  assertStaff(actor);
  return mapPage(await listAuditViews(db, query), toAuditEntry);
}
