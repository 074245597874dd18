import type { Pencil } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { formatRate } from "@dailies/rules/money";
import { getGradeName } from "@dailies/rules/roles";

import { COMMON_LABELS } from "../common-labels";
import { CREW_LABELS } from "../crew/labels";
import { toDatesDetail } from "../jobs/details";
import { ROLE_LABELS } from "../roles/labels";

/** Returns labelled values. A value has one line for each run of dates or item of kit. */
export function listPencilTerms(
  { dates, job, dayRatePence, kit }: Pencil,
  today: IsoDate,
  { hasCallSheet = false } = {},
) {
  return [
    toDatesDetail(dates, today),
    {
      label: "Call time",
      value: hasCallSheet ? "See your call sheet" : (job.callTime ?? "To be confirmed"),
    },
    { label: "Location", value: `${job.town}, ${job.postcode}` },
    { label: ROLE_LABELS.grade, value: getGradeName(job.grade) },
    { label: ROLE_LABELS.dayRate, value: formatRate(dayRatePence) },
    {
      label: CREW_LABELS.kit,
      value: kit.map((item) => item.name).join("\n") || COMMON_LABELS.none,
    },
  ];
}
