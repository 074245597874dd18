import { type IsoDate, sortUniqueDates } from "./dates";
import { getGradeName } from "./roles";

/** Example: "1st AC, Spring car commercial". */
export function formatRoleTitle(grade: string, shootName: string): string {
  return `${getGradeName(grade)}, ${shootName}`;
}

/** A shoot's time is the whole unit's, and its call sheets can give each person another. */
export function getCallTimeLabel(job: { shootId: string | null }): string {
  return job.shootId ? "Unit call time" : "Call time";
}

/** Lists the dates on which `job` needs crew, which excludes those that its shoot has moved from. */
export function listCurrentDates(job: {
  dates: readonly IsoDate[];
  supersededDates: readonly IsoDate[];
}): IsoDate[] {
  return job.dates.filter((date) => !job.supersededDates.includes(date));
}

export function isOnSupersededDates(
  { dates }: { dates: readonly IsoDate[] },
  job: { supersededDates: readonly IsoDate[] },
): boolean {
  return dates.some((date) => job.supersededDates.includes(date));
}

/** A shoot's sorted dates before and after a move. */
export interface DateMove {
  from: readonly IsoDate[];
  to: readonly IsoDate[];
  today: IsoDate;
}

/** When a started shoot moves to fewer dates, the days that it drops are those that have begun. */
function countCompletedDays({ from, to, today }: DateMove): number {
  const startedDates = from.filter(
    (date) => date <= today && to.every((newDate) => newDate > date),
  );
  return Math.max(0, Math.min(startedDates.length, from.length - to.length));
}

function moveDate(date: IsoDate, move: DateMove): IsoDate {
  const { from, to } = move;
  const isKeptByResize = from.length !== to.length && to.includes(date);
  if (!from.includes(date) || isKeptByResize) return date;
  const dayIndex = Math.max(0, from.indexOf(date) - countCompletedDays(move));
  return to[Math.min(dayIndex, to.length - 1)] ?? date;
}

/**
 * Maps the `dates` of a job or a pencil through `move`. The whole shoot maps to the whole shoot,
 * and a part maps by index, so day two stays day two. A date outside the shoot is unchanged.
 */
export function moveDates(dates: readonly IsoDate[], move: DateMove): IsoDate[] {
  const coversShoot = move.from.every((date) => dates.includes(date));
  const movedDates = dates.map((date) => moveDate(date, move));
  return sortUniqueDates(coversShoot ? [...movedDates, ...move.to] : movedDates);
}

export function countOnDate(items: readonly { dates: IsoDate[] }[], date: IsoDate): number {
  return items.filter((item) => item.dates.includes(date)).length;
}

/** An item is a backup when earlier first choices take all `placeCount` places on one of its dates. */
export function markBackups<Item extends { dates: IsoDate[] }>(
  items: readonly Item[],
  placeCount: number,
) {
  const markedItems: (Item & { isBackup: boolean })[] = [];
  for (const item of items) {
    const firstChoices = markedItems.filter(({ isBackup }) => !isBackup);
    const isBackup = item.dates.some((date) => countOnDate(firstChoices, date) >= placeCount);
    markedItems.push({ ...item, isBackup });
  }
  return markedItems;
}
