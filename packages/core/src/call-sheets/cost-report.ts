import type { Pencil } from "@dailies/api/pencils";
import type { JobRow } from "@dailies/db/queries/jobs";
import { listCommittedPencilViews, listShootJobs } from "@dailies/db/queries/shoots";
import { COST_REPORT_FILE_NAME } from "@dailies/rules/call-sheets";
import { getDateBounds } from "@dailies/rules/dates";
import { PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";
import { getDepartmentName, getGradeName } from "@dailies/rules/roles";
import { markBackups } from "@dailies/rules/shoots";

import type { ActorContext } from "../context";
import { createCsvFile, type CsvColumns, formatCsvPounds } from "../csv";
import { toPencil } from "../pencils/read";
import { requireOwnShoot } from "../shoots/require-shoot";

type CostKind = "committed" | "pencilled" | "backup";
type CostLine = Pencil & { kind: CostKind };

function formatTotalOfKind(line: CostLine, kind: CostKind): string {
  return formatCsvPounds(line.kind === kind ? line.price.totalPence : 0);
}

/** `pencils` must be oldest first within each job, as the crew grid ranks them. */
function listBackupIds(jobs: JobRow[], pencils: Pencil[]): string[] {
  const rankedPencils = [
    ...pencils.filter((pencil) => pencil.status === "booked"),
    ...pencils.filter((pencil) => pencil.status !== "booked"),
  ];
  return jobs
    .flatMap((job) =>
      markBackups(
        rankedPencils.filter((pencil) => pencil.jobId === job.id),
        job.places,
      ),
    )
    .filter((pencil) => pencil.isBackup)
    .map((pencil) => pencil.id);
}

function getCostKind({ id, status }: Pencil, backupIds: string[]): CostKind {
  if (status === "booked") return "committed";
  return backupIds.includes(id) ? "backup" : "pencilled";
}

const COST_COLUMNS: CsvColumns<CostLine> = {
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
  "Committed (GBP)": (line) => formatTotalOfKind(line, "committed"),
  "Pencilled (GBP)": (line) => formatTotalOfKind(line, "pencilled"),
  "Backup (GBP)": (line) => formatTotalOfKind(line, "backup"),
};

/** Exports a row for each paid booking and each open pencil. Its columns sum to the crew grid's costs. */
export async function exportCostReport(context: ActorContext, shootId: string): Promise<File> {
  const shoot = await requireOwnShoot(context, shootId);
  const now = context.clock.now();
  const views = await listCommittedPencilViews(context.db, shootId, now);
  const pencils = views
    .map((view) => toPencil(view, now))
    .sort((first, second) => first.jobId.localeCompare(second.jobId));
  const backupIds = listBackupIds(await listShootJobs(context.db, shootId), pencils);
  return createCsvFile(
    COST_REPORT_FILE_NAME,
    { Shoot: () => shoot.name, "PO number": () => shoot.poNumber, ...COST_COLUMNS },
    pencils.map((pencil) => ({ ...pencil, kind: getCostKind(pencil, backupIds) })),
  );
}
