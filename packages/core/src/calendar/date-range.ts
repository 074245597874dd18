import { formatFullDate } from "@dailies/rules/date-format";
import { addYears } from "@dailies/rules/dates";
import { LIMITS } from "@dailies/rules/limits";

import type { Context } from "../context";
import { getToday } from "../ports/clock";
import { InvalidFieldError } from "../refusal";

/** Refuses any of `dates` that is before today or more than `LIMITS.yearsAhead` years after it. */
export function assertDatesInRange({ clock }: Context, dates: string[], field: string): void {
  const today = getToday(clock);
  const maxDate = addYears(today, LIMITS.yearsAhead);
  for (const date of dates) {
    if (date < today) {
      throw new InvalidFieldError(field, `The date ${formatFullDate(date)} has already passed.`);
    }
    if (date > maxDate) {
      throw new InvalidFieldError(
        field,
        `Dates can be up to ${LIMITS.yearsAhead} years ahead, and ${formatFullDate(date)} is later.`,
      );
    }
  }
}
