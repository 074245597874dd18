import type { Pencil } from "@dailies/api/pencils";
import { listCostedPencilViews } from "@dailies/db/queries/call-sheets";
import { COST_REPORT_FILE_NAME } from "@dailies/rules/call-sheets";
import { getDateBounds } from "@dailies/rules/dates";
import { PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";

import type { ActorContext } from "../context";
import { createCsvFile, type CsvColumns, formatCsvPounds } from "../csv";
import { toPencil } from "../pencils/read";
import { requireOwnShoot } from "../shoots/require-shoot";

const COST_COLUMNS: CsvColumns<Pencil> = {
  Department: ({ job }) => getDepartmentName(job.department),
  Role: ({ job }) => getGradeName(job.grade),
  "Crew member": ({ crew }) => crew.displayName,
  Status: ({ status }) => PENCIL_STATUS_LABELS[status],
  "First day": ({ dates }) => getDateBounds(dates).from,
  "Last day": ({ dates }) => getDateBounds(dates).to,
  Days: ({ dates }) => dates.length,
  "Day rate (GBP)": ({ dayRatePence }) => formatCsvPounds(dayRatePence),
  "Kit (GBP)": ({ kitPence }) => formatCsvPounds(kitPence),
  "Subtotal (GBP)": ({ price }) => formatCsvPounds(price.subtotalPence),
  "VAT (GBP)": ({ price }) => formatCsvPounds(price.vatPence),
  "Commission (GBP)": ({ price }) => formatCsvPounds(price.commissionPence),
  "Committed (GBP)": ({ status, price }) =>
    formatCsvPounds(status === "booked" ? price.totalPence : 0),
  "Pencilled (GBP)": ({ status, price }) =>
    formatCsvPounds(status === "booked" ? 0 : price.totalPence),
};

/** Exports a row for each paid booking and each open pencil, backups included. */
export async function exportCostReport(context: ActorContext, shootId: string): Promise<File> {
  const shoot = await requireOwnShoot(context, shootId);
  const now = context.clock.now();
  const views = await listCostedPencilViews(context.db, shootId, now);
  return createCsvFile(
    COST_REPORT_FILE_NAME,
    { Shoot: () => shoot.name, "PO number": () => shoot.poNumber, ...COST_COLUMNS },
    views.map((view) => toPencil(view, now)),
  );
}
