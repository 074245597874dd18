import type { Shoot, ShootRole, ShootSummary } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatMoney, formatRate } from "@dailies/rules/money";
import { formatPencilRank } from "@dailies/rules/pencils";
import { isOnSupersededDates } from "@dailies/rules/shoots";
import { formatCount } from "@dailies/rules/text";

import { CELL_STATES, type CellState, type CrewLine, type Grid, type GridRow } from "./grid";

export const SHOOT_LABELS = {
  addRole: "Add role",
  back: "Back to shoot",
  chooseBestMatches: "Choose best matches",
  committed: "Committed",
  create: "Create shoot",
  edit: "Edit shoot",
  manage: "Manage shoot",
  move: "Move dates",
  newDates: "New dates",
  newShoot: "New shoot",
  pencilled: "Pencilled",
  roles: "Roles",
  saved: "Shoot saved",
  selectAll: "Select all pencils",
  reuse: "Use again",
};

export const CELL_STATE_LABELS: Record<CellState, string> = {
  booked: "Booked",
  held: "Held",
  offered: "Offered",
  chosen: "Chosen",
  open: "Open",
};

export const NO_SHOOTS = {
  title: "No shoots yet",
  description: "Enter the dates once, list the roles, then pencil and pay everyone together.",
};

export const NO_ROLES = {
  title: "No roles on this shoot",
  description: "Add a role to see who is free for it.",
};

export const BOOKINGS_TO_CANCEL = {
  title: "Paid bookings on the old dates",
  description: "These do not move. Ask to cancel each one, and pencil the new dates separately.",
};

export type ShootFactKind = "dates" | "callTime" | "location" | "poNumber";

export function listShootFacts(shoot: Shoot, today: IsoDate) {
  const facts: { kind: ShootFactKind; text: string | null }[] = [
    { kind: "dates", text: summariseDates(shoot.dates, today) },
    { kind: "callTime", text: shoot.callTime && `${shoot.callTime} call` },
    { kind: "location", text: `${shoot.town}, ${shoot.postcode}` },
    { kind: "poNumber", text: shoot.poNumber && `PO ${shoot.poNumber.replace(/^PO\b\W*/i, "")}` },
  ];
  return facts.filter(({ text }) => text !== null);
}

/** Example: "Wed 3 – Fri 5 March · Iver". */
export function describeShoot({ dates, town }: ShootSummary, today: IsoDate): string {
  return `${summariseDates(dates, today)} · ${town}`;
}

/** Example: "12 roles · 4 pencils · 8 booked". */
export function formatShootCounts({ roleCount, pencilCount, bookingCount }: ShootSummary): string {
  return `${formatCount(roleCount, "role")} · ${formatCount(pencilCount, "pencil")} · ${bookingCount} booked`;
}

/** Examples: "£480 a day", "2 × £480 a day". */
export function formatRoleTerms({ places, dayRatePence }: ShootRole): string {
  return `${places > 1 ? `${places} × ` : ""}${formatRate(dayRatePence)} a day`;
}

/** Example: "Backup · second pencil". Empty for a role's only line, if that is a first pencil. */
export function describeLineRank(line: CrewLine, row: GridRow): string {
  if (isOnSupersededDates(line, row.role)) return "Booked for the old dates";
  const { isBackup, pencil, state } = line;
  const parts: string[] = [];
  if (state !== "booked" && row.lines.some((other) => other.isBackup))
    parts.push(isBackup ? "Backup" : "First choice");
  if (pencil?.rank && pencil.rank > 1) parts.push(formatPencilRank(pencil.rank));
  return parts.join(" · ");
}

/** Example: "Wed 3 – Fri 5 March · £1,584.00 · Backup". */
export function describeLine(line: CrewLine, row: GridRow, today: IsoDate): string {
  const parts = [summariseDates(line.dates, today), formatMoney(line.totalPence)];
  return [...parts, describeLineRank(line, row)].filter(Boolean).join(" · ");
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
