import type { Page } from "@dailies/api/paging";
import type { ReportQuery, StaffReport } from "@dailies/api/reports";
import type { SuspensionInput } from "@dailies/api/suspensions";
import {
  findReport,
  isConcernedByReport,
  listReportRows,
  lockReport,
  markSubjectHidden,
  type ReportRow,
  setReportStatus,
} from "@dailies/db/queries/reports";
import { requireRow } from "@dailies/db/rows";
import { isContentType } from "@dailies/rules/reports";

import { assertStaff } from "../access";
import { recordStaffAction } from "../audit/record";
import type { ActorContext } from "../context";
import { ConflictError, ConflictOfInterestError, NotFoundError } from "../refusal";
import { loadPeople } from "../suspensions/people";
import { suspendPerson } from "../suspensions/suspend";
import { runTransaction } from "../transaction";
import { HIDE_HANDLERS } from "./hide-content";

async function attachPeople(context: ActorContext, rows: ReportRow[]): Promise<StaffReport[]> {
  const userIds = rows.flatMap((row) => [row.reporterUserId, row.reportedUserId]);
  const getPerson = await loadPeople(context, userIds);
  return rows.map((row) => ({
    ...row,
    reporter: getPerson(row.reporterUserId),
    reportedPerson: getPerson(row.reportedUserId),
  }));
}

async function requireReport(context: ActorContext, reportId: string): Promise<StaffReport> {
  assertStaff(context.actor);
  const row = await findReport(context.db, reportId);
  if (!row) throw new NotFoundError("report");
  if (await isConcernedByReport(context.db, context.actor, reportId)) {
    throw new ConflictOfInterestError("report");
  }
  return requireRow(await attachPeople(context, [row]));
}

function toAuditDetails({ id, subjectType, reportedPerson }: StaffReport) {
  return { reportId: id, subjectType, userId: reportedPerson.id };
}

export async function listReports(
  context: ActorContext,
  query: ReportQuery,
): Promise<Page<StaffReport>> {
  assertStaff(context.actor);
  const { items, nextCursor } = await listReportRows(context.db, context.actor, query);
  return { items: await attachPeople(context, items), nextCursor };
}

export async function dismissReport(context: ActorContext, reportId: string): Promise<StaffReport> {
  const report = await requireReport(context, reportId);
  return runTransaction(context, async (tx) => {
    if ((await lockReport(tx.db, reportId))?.status !== "open") {
      throw new ConflictError("report_closed", "This report has already been decided.");
    }
    await setReportStatus(tx.db, reportId, "dismissed");
    await recordStaffAction(tx, "report.dismiss", toAuditDetails(report));
    return requireReport(tx, reportId);
  });
}

/** Hides the report's subject and upholds every report of it. */
export async function hideReportedContent(
  context: ActorContext,
  reportId: string,
): Promise<StaffReport> {
  const report = await requireReport(context, reportId);
  const { subjectType, subjectId } = report;
  if (!isContentType(subjectType)) {
    throw new ConflictError("not_content", "To hide a person or a production, suspend them.");
  }
  return runTransaction(context, async (tx) => {
    await HIDE_HANDLERS[subjectType](tx, subjectId);
    // Reports are locked after diaries, as in a deletion. The refusal rolls the hiding back.
    if ((await lockReport(tx.db, reportId))?.isHidden) {
      throw new ConflictError("already_hidden", "This has already been hidden.");
    }
    await markSubjectHidden(tx.db, subjectId);
    await recordStaffAction(tx, "report.hide", toAuditDetails(report));
    return requireReport(tx, reportId);
  });
}

export async function suspendReportedPerson(
  context: ActorContext,
  { id: reportId, reason }: SuspensionInput,
): Promise<StaffReport> {
  const report = await requireReport(context, reportId);
  return runTransaction(context, async (tx) => {
    await suspendPerson(tx, { id: report.reportedPerson.id, reason });
    await setReportStatus(tx.db, reportId, "upheld");
    await recordStaffAction(tx, "report.uphold", toAuditDetails(report));
    return requireReport(tx, reportId);
  });
}
