import type { Pencil } from "@dailies/api/types.gen";
import { formatDates, summariseDates } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { formatPencilRank, PENCIL_STATUS_LABELS, type PencilStatus } from "@dailies/rules/pencils";
import { getGradeName } from "@dailies/rules/roles";
import { formatCount, formatList } from "@dailies/rules/text";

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
export function formatPencilStatus({ status, rank }: Pencil): string {
  const label = PENCIL_STATUS_LABELS[status];
  return rank === null ? label : `${label} · ${formatPencilRank(rank)}`;
}

function formatCompanyLine({ status, rank, isCapturing, company }: Pencil): string {
  if (isCapturing) return `${company.name} · ${CAPTURING_LABEL}`;
  if (rank === null) return `${company.name} · ${PENCIL_STATUS_LABELS[status]}`;
  const holder = status === "held" ? `Held for ${company.name}` : company.name;
  return `${holder} · ${formatPencilRank(rank)}`;
}

/** Returns the lines below the job's title on a crew member's card. */
export function listCrewCardLines(pencil: Pencil, today: IsoDate): string[] {
  return [
    formatCompanyLine(pencil),
    `${summariseDates(pencil.dates, today)} · ${formatRate(pencil.dayRatePence)} a day`,
  ];
}

function formatCoverage({ dates, job }: Pencil, today: IsoDate): string {
  if (dates.length === 1 || dates.length !== job.dates.length) return summariseDates(dates, today);
  return dates.length === 2 ? "both days" : `all ${dates.length} days`;
}

/** Returns the lines below the crew member's name on a production's card. */
export function listProductionCardLines(pencil: Pencil, today: IsoDate): string[] {
  const { crew, lostDates } = pencil;
  const lines = [`${getGradeName(crew.grade)} · ${formatCoverage(pencil, today)}`];
  if (pencil.status === "offered") lines.push("Waiting for an answer");
  if (pencil.isCapturing) lines.push(CAPTURING_LABEL);
  if (lostDates.length > 0) lines.push(`Booked elsewhere on ${summariseDates(lostDates, today)}`);
  return lines;
}

export function listPencilTerms({ dates, job, dayRatePence, kit }: Pencil, today: IsoDate) {
  return [
    { label: formatCount(dates.length, "day"), value: formatDates(dates, today) },
    { label: "Call time", value: job.callTime ?? "To be confirmed" },
    { label: "Location", value: `${job.town}, ${job.postcode}` },
    { label: "Grade", value: getGradeName(job.grade) },
    { label: "Day rate", value: formatRate(dayRatePence) },
    { label: "Kit", value: formatList(kit.map((item) => item.name)) || "None" },
  ];
}
