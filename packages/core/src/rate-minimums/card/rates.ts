import { LIMITS } from "@dailies/rules/limits";
import { formatRate, parsePounds } from "@dailies/rules/money";

import { quoteCell, RowError } from "./row-error";

const UNIT_PATTERN = /£|gbp|pounds|per day|a day|\/ ?day|p\/?d\b|\*/gi;
const SPACED_THOUSANDS_PATTERN = /^(\d{1,2})[ '’](\d{3})\b/;
/** Matches "322,50" and "1.200,00". A comma before three digits separates thousands instead. */
const DECIMAL_COMMA_PATTERN = /^(\d{1,2}\.\d{3}|\d+),\d{1,2}$/;

function parseAmount(text: string): number | null {
  const amount = text.replace(UNIT_PATTERN, "").trim().replace(SPACED_THOUSANDS_PATTERN, "$1$2");
  const hasDecimalComma = DECIMAL_COMMA_PATTERN.test(amount);
  return parsePounds(hasDecimalComma ? amount.replace(".", "").replace(",", ".") : amount);
}

/** Returns the day rate in pence. */
export function parseRate(text: string, gradeName: string): number {
  if (!/\d/.test(text)) throw new RowError(`${gradeName} has no rate.`);
  const pence = parseAmount(text);
  if (pence === null) {
    throw new RowError(
      `${quoteCell(text)} is not one clear amount. Write it like £1,200 or 322.50.`,
    );
  }
  if (pence < LIMITS.minDayRatePence || pence > LIMITS.maxDayRatePence) {
    throw new RowError(
      `${quoteCell(text)} is not between ${formatRate(LIMITS.minDayRatePence)} and ${formatRate(LIMITS.maxDayRatePence)}.`,
    );
  }
  return pence;
}
