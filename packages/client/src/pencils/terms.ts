import type { Pencil } from "@dailies/api/types.gen";
import { haveDatesPassed, type IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";
import { getCallTimeLabel } from "@dailies/rules/shoots";

import { toDatesDetail } from "../jobs/details";
import { ROLE_LABELS } from "../roles/labels";

/** Returns labelled values. The dates have one line for each run. */
export function listPencilTerms(
  { dates, job, dayRatePence }: Pencil,
  today: IsoDate,
  { hasCallSheet = false } = {},
) {
  const callTime = hasCallSheet
    ? { label: "Call time", value: "See your call sheet" }
    : { label: getCallTimeLabel(job), value: job.callTime ?? "To be confirmed" };
  const showsCallTime = job.callTime !== null || !haveDatesPassed(dates, today);
  return [
    toDatesDetail(dates, today),
    ...(showsCallTime ? [callTime] : []),
    { label: "Location", value: `${job.town}, ${job.postcode}` },
    { label: ROLE_LABELS.grade, value: getGradeName(job.grade) },
    { label: ROLE_LABELS.dayRate, value: formatRate(dayRatePence) },
  ];
}

/** Returns one bulleted line for each item of kit, or an empty string. */
export function formatPencilKit({ kit }: Pencil): string {
  return kit.map((item) => `• ${item.name}`).join("\n");
}
