import type { Calendar, Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import { compareFirstDates, type IsoDate } from "@dailies/rules/dates";
import { isPencilOpen } from "@dailies/rules/pencils";
import { formatCount, formatList } from "@dailies/rules/text";

import type { Confirmation } from "../confirmation";

const MAX_NAMED_HOLDER_COUNT = 5;

export function listOpenPencilsOn({ pencils }: Calendar, dates: IsoDate[]): Pencil[] {
  return pencils
    .filter(
      (pencil) => isPencilOpen(pencil.status) && pencil.dates.some((date) => dates.includes(date)),
    )
    .sort(compareFirstDates);
}

export function listPencilHolders(pencils: Pencil[]): string[] {
  const holders = pencils
    .slice(0, MAX_NAMED_HOLDER_COUNT)
    .map(({ company, dates }) => `${company.name} (${summariseDates(dates)})`);
  const unnamedCount = pencils.length - holders.length;
  return unnamedCount > 0 ? [...holders, `${unnamedCount} more`] : holders;
}

export function buildDeclineConfirmation(
  pencils: Pencil[],
  dates: IsoDate[],
): Confirmation | undefined {
  if (pencils.length === 0) return undefined;
  return {
    title: `Decline ${formatCount(pencils.length, "pencil")}?`,
    description: `Marking ${summariseDates(dates)} unavailable declines every day pencilled by ${formatList(listPencilHolders(pencils))}. They will be told.`,
    confirmLabel: "Decline and mark",
  };
}
