import * as z from "zod";

import { formatFullDate, MONTH_NAMES } from "@dailies/rules/date-format";
import { addDays, type IsoDate } from "@dailies/rules/dates";

import { quoteCell, RowError } from "./row-error";

/** The two are equal unless the text is all digits with the year last. */
interface DateReadings {
  dayFirst: IsoDate | null;
  monthFirst: IsoDate | null;
}

const CardDate = z.iso.date().regex(/^(19|20|21)/);

/** Matches a weekday, an ordinal suffix, "of" and a time of day. */
const NOISE_PATTERN =
  /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|\bof\b|[ t]\d{1,2}:\d\d.*/g;

/** A spreadsheet saves an unformatted date as its count of days after `SERIAL_EPOCH`. */
const SERIAL_PATTERN = /^[45]\d{4}$/;
const SERIAL_EPOCH = "1899-12-30";

function toDate(year: string, month: string, day: string): IsoDate | null {
  const date = `${year.length === 2 ? "20" : ""}${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return CardDate.safeParse(date).data ?? null;
}

function findMonthNumber(word: string): string | undefined {
  const index = MONTH_NAMES.findIndex(
    (name) => word.length >= 3 && name.toLowerCase().startsWith(word),
  );
  return index === -1 ? undefined : String(index + 1);
}

function toOnlyReading(date: IsoDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function readDate(text: string): DateReadings {
  if (SERIAL_PATTERN.test(text)) return toOnlyReading(addDays(SERIAL_EPOCH, Number(text)));
  const parts = text
    .toLowerCase()
    .replace(NOISE_PATTERN, " ")
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1-$2-$3")
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return toOnlyReading(null);
  const [first, second = "", third = ""] = parts;
  const leadingMonth = findMonthNumber(first);
  const middleMonth = findMonthNumber(second);

  if (leadingMonth) return toOnlyReading(toDate(third, leadingMonth, second));
  if (first.length === 4) return toOnlyReading(toDate(first, middleMonth ?? second, third));
  if (middleMonth) return toOnlyReading(toDate(third, middleMonth, first));
  return { dayFirst: toDate(third, second, first), monthFirst: toDate(third, first, second) };
}

/** True if some date is valid only month first, or read that way equals one that is spelled out. */
function hasMonthFirstEvidence(readings: DateReadings[]): boolean {
  const certainDates = new Set(
    readings
      .filter(({ dayFirst, monthFirst }) => dayFirst === monthFirst)
      .map(({ dayFirst }) => dayFirst),
  );
  return readings.some(
    ({ dayFirst, monthFirst }) =>
      monthFirst !== null &&
      monthFirst !== dayFirst &&
      (dayFirst === null || certainDates.has(monthFirst)),
  );
}

/**
 * Builds the date parser for a card with these `cells`. It reads 01/04/2027 the British way, and
 * refuses it if the card's other dates suggest the American order.
 */
export function createDateParser(cells: string[]): (text: string) => IsoDate {
  const isOrderAmbiguous = hasMonthFirstEvidence([...new Set(cells)].map(readDate));
  return (text) => {
    const { dayFirst, monthFirst } = readDate(text);
    if (dayFirst && monthFirst && dayFirst !== monthFirst && isOrderAmbiguous) {
      throw new RowError(
        `${quoteCell(text)} could be ${formatFullDate(dayFirst)} or ${formatFullDate(monthFirst)}. Spell out the month.`,
      );
    }
    if (!dayFirst) {
      throw new RowError(`We can’t read the date ${quoteCell(text)}. Write it like 1 April 2027.`);
    }
    return dayFirst;
  };
}

/** Returns a note on how `text` was read, if it has two valid readings. */
export function describeDateOrder(text: string): string | undefined {
  const { dayFirst, monthFirst } = readDate(text);
  if (!dayFirst || !monthFirst || dayFirst === monthFirst) return undefined;
  return `Dates are read day first, so ${quoteCell(text)} is ${formatFullDate(dayFirst)}. If that is wrong, spell out the months.`;
}
