import type { Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import { areDatesEqual, type IsoDate } from "@dailies/rules/dates";
import { getGradeName } from "@dailies/rules/roles";

import { CAPTURING_LABEL } from "./labels";

function formatCoverage({ dates, job }: Pencil, today: IsoDate): string {
  if (dates.length === 1 || !areDatesEqual(dates, job.dates)) return summariseDates(dates, today);
  return dates.length === 2 ? "both days" : `all ${dates.length} days`;
}

/** Returns the lines below the crew member's name on a production's card. */
export function listProductionCardLines(pencil: Pencil, today: IsoDate): string[] {
  const { crew, lostDates } = pencil;
  const lines = [`${getGradeName(crew.grade)} · ${formatCoverage(pencil, today)}`];
  if (pencil.status === "offered" && !pencil.counterOffer) lines.push("Waiting for an answer");
  if (pencil.isCapturing) lines.push(CAPTURING_LABEL);
  if (lostDates.length > 0) lines.push(`Booked elsewhere on ${summariseDates(lostDates, today)}`);
  return lines;
}
