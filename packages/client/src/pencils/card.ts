import type { Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatPencilRank, PENCIL_STATUS_LABELS } from "@dailies/rules/pencils";
import { getGradeName } from "@dailies/rules/roles";

import { buildCostTable } from "../payments/price-lines";
import { useToday } from "../time/hooks";
import { isPencilActive } from "./actions";
import { CAPTURING_LABEL, describePencil } from "./labels";
import { useCounterpart, useIsCrew } from "./parties";

function formatCompanyLine({ status, rank, isCapturing, company }: Pencil): string {
  if (isCapturing) return `${company.name} · ${CAPTURING_LABEL}`;
  if (rank === null) return `${company.name} · ${PENCIL_STATUS_LABELS[status]}`;
  const holder = status === "held" ? `Held for ${company.name}` : company.name;
  return `${holder} · ${formatPencilRank(rank)}`;
}

/** Returns the lines below the job's title on a crew member's card. */
function listCrewCardLines(pencil: Pencil, today: IsoDate): string[] {
  return [formatCompanyLine(pencil), describePencil(pencil, today)];
}

function formatCoverage({ dates, job }: Pencil, today: IsoDate): string {
  if (dates.length === 1 || dates.length !== job.dates.length) return summariseDates(dates, today);
  return dates.length === 2 ? "both days" : `all ${dates.length} days`;
}

/** Returns the lines below the crew member's name on a production's card. */
function listProductionCardLines(pencil: Pencil, today: IsoDate): string[] {
  const { crew, lostDates } = pencil;
  const lines = [`${getGradeName(crew.grade)} · ${formatCoverage(pencil, today)}`];
  if (pencil.status === "offered" && !pencil.counterOffer) lines.push("Waiting for an answer");
  if (pencil.isCapturing) lines.push(CAPTURING_LABEL);
  if (lostDates.length > 0) lines.push(`Booked elsewhere on ${summariseDates(lostDates, today)}`);
  return lines;
}

/** Returns what the signed-in user's card for `pencil` shows. */
export function usePencilCard(pencil: Pencil) {
  const isCrew = useIsCrew();
  const today = useToday();
  return {
    counterpart: useCounterpart(pencil),
    title: isCrew ? pencil.job.title : pencil.crew.displayName,
    lines: isCrew ? listCrewCardLines(pencil, today) : listProductionCardLines(pencil, today),
    costTable: !isCrew && pencil.status === "held" ? buildCostTable(pencil) : null,
    hasStatusRow: !isCrew,
    hasMessageButton: !isCrew,
    hasCountdownRing: isCrew && isPencilActive(pencil),
    hasActions: !isCrew || pencil.status === "offered",
  };
}
