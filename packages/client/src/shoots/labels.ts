import type { Shoot, ShootSummary } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatCount } from "@dailies/rules/text";

export const SHOOT_LABELS = {
  addRole: "Add role",
  back: "Back to shoot",
  chooseBestMatches: "Choose best matches",
  committed: "Committed",
  copyDates: "Start from the current dates",
  create: "Create shoot",
  edit: "Edit shoot",
  ended: "This shoot’s dates have passed.",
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
