import type { CrewCard, CrewSummary, Pencil, Shoot, ShootRole } from "@dailies/api/types.gen";
import { type IsoDate, sortUniqueDates } from "@dailies/rules/dates";
import { isAwaitingPayment, isPencilOpen } from "@dailies/rules/pencils";
import { calculatePrice } from "@dailies/rules/pricing";
import {
  countOnDate,
  isOnSupersededDates,
  listCurrentDates,
  markBackups,
} from "@dailies/rules/shoots";

import { listSelectedKit } from "../pencils/kit";

export const CELL_STATES = ["booked", "held", "offered", "chosen", "open"] as const;
export type CellState = (typeof CELL_STATES)[number];

/** A pencil that the production has chosen and not yet sent. */
export interface DraftOffer {
  jobId: string;
  crew: CrewCard;
  dates: IsoDate[];
  /** Indexes into the crew member's kit list. */
  kitIndexes: number[];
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

function toDraftLine(
  { crew, dates, kitIndexes }: DraftOffer,
  { dayRatePence }: ShootRole,
): UnrankedLine {
  const kit = listSelectedKit(crew, kitIndexes);
  const { totalPence } = calculatePrice({ dates, dayRatePence, kit }, crew);
  return { key: crew.userId, state: "chosen", crew, pencil: null, dates, totalPence };
}

/** Orders a role's lines as booked, then pencilled oldest first, then drafts, and ranks them. */
export function buildGridRow(role: ShootRole, drafts: readonly DraftOffer[] = []): GridRow {
  const unrankedLines = [
    ...role.pencils.filter((pencil) => pencil.status === "booked").map(toPencilLine),
    ...role.pencils.filter((pencil) => isPencilOpen(pencil.status)).map(toPencilLine),
    ...drafts.filter((draft) => draft.jobId === role.id).map((draft) => toDraftLine(draft, role)),
  ];
  const lines = markBackups(unrankedLines, role.places);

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

/** Sorts from the firmest, booked, to the least firm, open. */
function sortStates(states: readonly CellState[]): CellState[] {
  return CELL_STATES.flatMap((state) => states.filter((other) => other === state));
}

/** Lists a state for each place of a role: the least firm that the place has on any date. */
function listPlaceStates({ role, lines }: GridRow): CellState[] {
  const statesByDay = listCurrentDates(role).map((date) =>
    sortStates(
      lines.filter((line) => !line.isBackup && line.dates.includes(date)).map((line) => line.state),
    ),
  );
  return Array.from({ length: role.places }, (_, placeIndex) => {
    const placeStates = statesByDay.map((states) => states[placeIndex] ?? "open");
    return sortStates(placeStates).at(-1) ?? "open";
  });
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

  return {
    rows,
    dates: sortUniqueDates([...shoot.dates, ...shoot.roles.flatMap(listCurrentDates)]),
    placeStates: sortStates(rows.flatMap(listPlaceStates)),
    openPencils,
    holdCount: openPencils.filter(isAwaitingPayment).length,
    nextToExpire: openPencils.find((pencil) => Date.parse(pencil.expiresAt) === nearestExpiryMs),
    committedPence: sumTotals(listByState("booked")),
    pencilledPence: sumTotals([...listByState("held"), ...listByState("offered")]),
    totalPence: sumTotals(firstChoices),
    bookingsToCancel: shoot.roles.flatMap((role) =>
      role.pencils.filter((pencil) => isOnSupersededDates(pencil, role)),
    ),
  };
}

export type Grid = ReturnType<typeof buildGrid>;

/** Counts the places on `date`, and those that have someone booked, pencilled or chosen. */
export function countDayPlaces({ rows }: Grid, date: IsoDate) {
  const dayRows = rows.filter((row) => listCurrentDates(row.role).includes(date));
  const placeCount = dayRows.reduce((sum, row) => sum + row.role.places, 0);
  const openCount = dayRows.reduce((sum, row) => sum + (row.openCounts.get(date) ?? 0), 0);
  return { placeCount, coveredCount: placeCount - openCount };
}
