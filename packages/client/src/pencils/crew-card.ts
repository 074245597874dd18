import type { Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatPencilRank, PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";

import { CAPTURING_LABEL, formatPencilRate } from "./labels";

function formatCompanyLine({ status, rank, isCapturing, company }: Pencil): string {
  if (isCapturing) return `${company.name} · ${CAPTURING_LABEL}`;
  if (rank === null) return `${company.name} · ${PENCIL_STATUS_LABELS[status]}`;
  return status === "held" ? `Held for ${company.name}` : company.name;
}

function formatRateLine(pencil: Pencil): string {
  const rate = formatPencilRate(pencil);
  return pencil.rank === null ? rate : `${rate} · ${formatPencilRank(pencil.rank)}`;
}

/** Returns the lines below the job's title on a crew member's card. */
export function listCrewCardLines(pencil: Pencil, today: IsoDate): string[] {
  return [formatCompanyLine(pencil), summariseDates(pencil.dates, today), formatRateLine(pencil)];
}
