import type { Pencil, ShootRole } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatMoney, formatRate } from "@dailies/rules/money";
import { formatPencilRank } from "@dailies/rules/pencils";
import { isOnSupersededDates } from "@dailies/rules/shoots";
import { capitalise, formatCount } from "@dailies/rules/text";

import { CELL_STATES, type CellState, type CrewLine, type Grid, type GridRow } from "./grid";

export const CELL_STATE_LABELS: Record<CellState, string> = {
  booked: "Booked",
  held: "Held",
  offered: "Offered",
  chosen: "Chosen",
  open: "Open",
};

/** Examples: "£480 a day", "2 × £480 a day". */
export function formatRoleTerms({ places, dayRatePence }: ShootRole): string {
  return `${places > 1 ? `${places} × ` : ""}${formatRate(dayRatePence)} a day`;
}

/** Example: "2 applicants". Null if no application awaits an answer. */
export function formatRoleApplicants({ status, applicantUserIds }: ShootRole): string | null {
  if (status !== "open" || applicantUserIds.length === 0) return null;
  return formatCount(applicantUserIds.length, "applicant");
}

/** Example: "Backup · second pencil". Empty for a role's only line, if that is a first pencil. */
export function describeLineRank(line: CrewLine, row: GridRow): string {
  if (isOnSupersededDates(line, row.role)) return "Booked for the old dates";
  const { isBackup, pencil, state } = line;
  const parts: string[] = [];
  if (state !== "booked" && row.lines.some((other) => other.isBackup)) {
    parts.push(isBackup ? "Backup" : "First choice");
  }
  if (pencil?.rank && pencil.rank > 1) parts.push(formatPencilRank(pencil.rank));
  return capitalise(parts.join(" · "));
}

/** Returns two lines. Example: "Wed 3 – Fri 5 March\n£1,584.00 · Backup". */
export function describeLine(line: CrewLine, row: GridRow, today: IsoDate): string {
  const terms = [formatMoney(line.totalPence), describeLineRank(line, row)].filter(Boolean);
  return `${summariseDates(line.dates, today)}\n${terms.join(" · ")}`;
}

/** Returns what the production has to answer on an open pencil, if anything. */
export function findPencilAlert({ status, counterOffer, isChallenged }: Pencil): string | null {
  if (status === "offered" && counterOffer) return "Changes suggested";
  return isChallenged ? "Challenged" : null;
}

export function summariseProgress({ placeStates }: Grid) {
  const countPlaces = (state: CellState) => placeStates.filter((other) => other === state).length;
  return {
    headline: `${countPlaces("booked")} of ${placeStates.length} booked`,
    segments: CELL_STATES.filter((state) => placeStates.includes(state)).map((state) => ({
      state,
      count: countPlaces(state),
      label: `${countPlaces(state)} ${state}`,
    })),
  };
}

export function formatPayLabel({ rows }: Grid): string {
  const holds = rows
    .flatMap((row) => row.lines)
    .filter((line) => line.state === "held" && !line.isBackup);
  return holds.length > 0 ? `Pay for ${formatCount(holds.length, "hold")}` : "Pay for a backup";
}
