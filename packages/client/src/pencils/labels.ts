import type { Pencil } from "@dailies/api/types.gen";
import { BOOKING_STATUS_LABELS } from "@dailies/rules/bookings";
import { formatDates } from "@dailies/rules/date-format";
import { groupConsecutiveDates, type IsoDate, listDates } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { formatPencilRank, PENCIL_STATUS_LABELS, type PencilStatus } from "@dailies/rules/pencils";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount } from "@dailies/rules/text";

export const CAPTURING_LABEL = "Payment is going through";
export const NO_OPEN_PENCILS =
  "No open pencils. When a production pencils you, you answer it here.";

export const PENCIL_STATUS_TONES = {
  offered: "neutral",
  held: "primary",
  declined: "neutral",
  expired: "neutral",
  released: "neutral",
  booked: "booked",
} as const satisfies Record<PencilStatus, string>;

/** Example: "Held · first pencil". */
export function formatPencilStatus({ status, rank, isRefunded }: Pencil): string {
  if (isRefunded) return BOOKING_STATUS_LABELS.refunded;
  const label = PENCIL_STATUS_LABELS[status];
  return rank === null ? label : `${label} · ${formatPencilRank(rank)}`;
}

/** Returns labelled values. A value has one line for each run of dates or item of kit. */
export function listPencilTerms({ dates, job, dayRatePence, kit }: Pencil, today: IsoDate) {
  const dateRanges = groupConsecutiveDates(dates).map(({ from, to }) =>
    formatDates(listDates(from, to), today),
  );
  return [
    { label: formatCount(dates.length, "day"), value: dateRanges.join("\n") },
    { label: "Call time", value: job.callTime ?? "To be confirmed" },
    { label: "Location", value: `${job.town}, ${job.postcode}` },
    { label: "Grade", value: getGradeName(job.grade) },
    { label: "Day rate", value: formatRate(dayRatePence) },
    { label: "Kit", value: kit.map((item) => item.name).join("\n") || "None" },
  ];
}
