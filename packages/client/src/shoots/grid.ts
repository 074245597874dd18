import type { CrewCard, CrewSummary, Pencil, Shoot, ShootRole } from "@dailies/api/types.gen";
import { type IsoDate, sortUniqueDates } from "@dailies/rules/dates";
import { isPencilOpen } from "@dailies/rules/pencils";
import { calculatePrice } from "@dailies/rules/pricing";
import { listCurrentDates } from "@dailies/rules/shoots";

export const CELL_STATES = ["booked", "held", "offered", "chosen", "open"] as const;
export type CellState = (typeof CELL_STATES)[number];

/** A pencil that the production has chosen and not yet sent. */
export interface DraftOffer {
  jobId: string;
  crew: CrewCard;
  dates: IsoDate[];
}

/** One person in one role. */
export interface CrewLine {
  key: string;
  state: Exclude<CellState, "open">;
  crew: CrewSummary;
  /** Null for a draft offer. */
  pencil: Pencil | null;
  dates: IsoDate[];
  totalPence: number;
  /** True when earlier lines take every place on one of `dates`. */
  isBackup: boolean;
}

export interface GridRow {
  role: ShootRole;
  lines: CrewLine[];
  /** The number of places with nobody in them, for each date that has any. */
  openCounts: Map<IsoDate, number>;
}

type UnrankedLine = Omit<CrewLine, "isBackup">;

function toPencilLine(pencil: Pencil): UnrankedLine {
  const { id, status, crew, dates, price } = pencil;
  const state = status === "booked" || status === "held" ? status : "offered";
  return { key: id, state, crew, pencil, dates, totalPence: price.totalPence };
}

function toDraftLine({ crew, dates }: DraftOffer, { dayRatePence }: ShootRole): UnrankedLine {
  const { totalPence } = calculatePrice({ dates, dayRatePence, kit: [] }, crew);
  return { key: crew.userId, state: "chosen", crew, pencil: null, dates, totalPence };
}

export function countOnDate(items: readonly { dates: IsoDate[] }[], date: IsoDate): number {
  return items.filter((item) => item.dates.includes(date)).length;
}

/** Orders a role's lines as booked, then pencilled oldest first, then drafts, and ranks them. */
export function buildGridRow(role: ShootRole, drafts: readonly DraftOffer[] = []): GridRow {
  const unrankedLines = [
    ...role.pencils.filter((pencil) => pencil.status === "booked").map(toPencilLine),
    ...role.pencils.filter((pencil) => isPencilOpen(pencil.status)).map(toPencilLine),
    ...drafts.filter((draft) => draft.jobId === role.id).map((draft) => toDraftLine(draft, role)),
  ];
  const lines: CrewLine[] = [];
  for (const line of unrankedLines) {
    const firstChoices = lines.filter(({ isBackup }) => !isBackup);
    const isBackup = line.dates.some((date) => countOnDate(firstChoices, date) >= role.places);
    lines.push({ ...line, isBackup });
  }

  const firstChoices = lines.filter(({ isBackup }) => !isBackup);
  const openCounts = listCurrentDates(role)
    .map((date) => [date, role.places - countOnDate(firstChoices, date)] as const)
    .filter(([, openCount]) => openCount > 0);
  return { role, lines, openCounts: new Map(openCounts) };
}

/** Counts the people that `row` still needs. */
export function countOpenPlaces(row: GridRow): number {
  return Math.max(0, ...row.openCounts.values());
}

function sumTotals(lines: CrewLine[]): number {
  return lines.reduce((sum, line) => sum + line.totalPence, 0);
}

export function buildGrid(
  shoot: Pick<Shoot, "dates" | "roles">,
  drafts: readonly DraftOffer[] = [],
) {
  const rows = shoot.roles.map((role) => buildGridRow(role, drafts));
  const firstChoices = rows.flatMap((row) => row.lines).filter((line) => !line.isBackup);
  const listByState = (state: CellState) => firstChoices.filter((line) => line.state === state);
  const openPencils = shoot.roles
    .flatMap((role) => role.pencils)
    .filter((pencil) => isPencilOpen(pencil.status) && !pencil.isCapturing);
  const nearestExpiryMs = Math.min(...openPencils.map((pencil) => Date.parse(pencil.expiresAt)));
  const placeCounts: Record<CellState, number> = {
    booked: listByState("booked").length,
    held: listByState("held").length,
    offered: listByState("offered").length,
    chosen: listByState("chosen").length,
    open: rows.reduce((sum, row) => sum + countOpenPlaces(row), 0),
  };

  return {
    rows,
    dates: sortUniqueDates([...shoot.dates, ...shoot.roles.flatMap((role) => role.dates)]),
    placeCounts,
    openPencils,
    holdCount: openPencils.filter((pencil) => pencil.status === "held").length,
    nextToExpire: openPencils.find((pencil) => Date.parse(pencil.expiresAt) === nearestExpiryMs),
    committedPence: sumTotals(listByState("booked")),
    pencilledPence: sumTotals([...listByState("held"), ...listByState("offered")]),
    bookingsToCancel: shoot.roles.flatMap(({ pencils, supersededDates }) =>
      pencils.filter((pencil) => pencil.dates.some((date) => supersededDates.includes(date))),
    ),
  };
}

export type Grid = ReturnType<typeof buildGrid>;
