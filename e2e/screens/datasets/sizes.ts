import { addDays, getWeekdayIndex, type IsoDate, listDates } from "@dailies/rules/dates";
import { TEST_START_TIME } from "@dailies/test/server";

export const TODAY: IsoDate = TEST_START_TIME.slice(0, 10);

const SATURDAY_INDEX = 5;
const FIRST_NAMES = ["Tom", "Niamh", "Priya", "Callum", "Siân", "Dana", "Yusuf"];
const LAST_NAMES = ["Okafor", "O'Neill", "Nair", "Reid", "Rees", "Whitlock", "Demir", "Lowe"];
const COMPANY_NAMES = ["Northlight", "Quayside Pictures", "Tall Order", "Red Kite Live"];
const TITLES = ["Brand film", "Music video", "Drama pick-ups", "Charity appeal", "Awards night"];
const SENTENCE = "Studio days with one exterior set-up, and lunch is provided. ";
const UNBROKEN_WORD = "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch";

/** How many records a dataset holds, and how long their text is. */
export interface Size {
  /** The rows of each list, apart from the records that have a screen of their own. */
  rowCount: number;
  /** The dates of each job that has a screen of its own. */
  dateCount: number;
  dayRatePence: number;
  extendName(name: string): string;
  /** Returns the value of an optional field that holds at most `maxLength` characters. */
  buildText(maxLength: number): string;
}

export const MINIMAL_SIZE: Size = {
  rowCount: 0,
  dateCount: 1,
  dayRatePence: 400_00,
  extendName: (name) => name,
  buildText: () => "",
};

export const FULL_SIZE: Size = {
  ...MINIMAL_SIZE,
  rowCount: 4,
  dateCount: 3,
  buildText: () => SENTENCE,
};

export const OVERFULL_SIZE: Size = {
  rowCount: 300,
  dateCount: 40,
  dayRatePence: 12_345_67,
  extendName: (name) => `${name} Featherstonehaugh-Cholmondeley of ${UNBROKEN_WORD}`.slice(0, 60),
  buildText: (maxLength) => `${SENTENCE}${UNBROKEN_WORD}. `.padEnd(maxLength, SENTENCE),
};

export function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}

export function listRowIndexes({ rowCount }: Size, maxCount = Infinity): number[] {
  return Array.from({ length: Math.min(rowCount, maxCount) }, (_, index) => index);
}

export function buildPersonName(size: Size, index: number): string {
  return size.extendName(`${pickItem(FIRST_NAMES, index)} ${pickItem(LAST_NAMES, index)}`);
}

export function buildCompanyName(size: Size, index: number): string {
  return size.extendName(pickItem(COMPANY_NAMES, index));
}

export function buildTitle(size: Size, index: number): string {
  return size.extendName(pickItem(TITLES, index));
}

/** Returns `size.dateCount` future weekdays. Different values of `periodIndex` never overlap. */
export function listPeriodDates({ dateCount }: Size, periodIndex: number): IsoDate[] {
  const periodDayCount = 7 * Math.ceil(dateCount / 5);
  const start = addDays(TODAY, 7 + periodIndex * periodDayCount);
  return listDates(start, addDays(start, periodDayCount - 1))
    .filter((date) => getWeekdayIndex(date) < SATURDAY_INDEX)
    .slice(0, dateCount);
}
