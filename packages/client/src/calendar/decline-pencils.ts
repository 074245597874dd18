import type { Calendar, Pencil } from "@dailies/api/types.gen";
import { summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { isPencilOpen } from "@dailies/rules/pencils";
import { formatCount, formatList } from "@dailies/rules/text";

import type { Confirmation } from "../confirmation";

export function listOpenPencilsOn({ pencils }: Calendar, dates: IsoDate[]): Pencil[] {
  return pencils.filter(
    (pencil) => isPencilOpen(pencil.status) && pencil.dates.some((date) => dates.includes(date)),
  );
}

export function formatPencilHolders(pencils: Pencil[]): string {
  return formatList(
    pencils.map(({ company, dates }) => `${company.name} (${summariseDates(dates)})`),
  );
}

export function buildDeclineConfirmation(
  pencils: Pencil[],
  dates: IsoDate[],
): Confirmation | undefined {
  if (pencils.length === 0) return undefined;
  return {
    title: `Decline ${formatCount(pencils.length, "pencil")}?`,
    description: `Marking ${summariseDates(dates)} unavailable declines every day pencilled by ${formatPencilHolders(pencils)}. They will be told.`,
    confirmLabel: "Decline and mark",
  };
}
