import { formatDates } from "@dailies/rules/date-format";

import type { Template, TemplateValues } from "../template";

/** Names the dates that were lost and those that remain, and never the other production. */
function describeClash({ pencil, crewName, jobTitle }: TemplateValues): string {
  const { dates = [], lostDates = [] } = pencil ?? {};
  const remainingDates = dates.filter((date) => !lostDates.includes(date));
  const loss = `${crewName} has been booked on ${formatDates(lostDates)}, so your pencil for ${jobTitle} has ended.`;
  return remainingDates.length > 0
    ? `${loss} You can offer ${formatDates(remainingDates)} again.`
    : loss;
}

export const pencilTemplates = {
  pencil_offered: ({ pencilId, companyName, jobTitle, dates, dayRate, pencilStatus }) => ({
    title: `${companyName} has pencilled you`,
    body: `${jobTitle} · ${dates} · ${dayRate} a day. Accept the hold or decline.`,
    path: `/pencils/${pencilId}`,
    action: "Answer the pencil",
    isStale: pencilStatus !== "offered",
  }),
  pencil_accepted: ({ pencilId, crewName, jobTitle, dates, pencilStatus }) => ({
    title: `${crewName} has accepted your hold`,
    body: `${jobTitle} · ${dates}. Confirm and pay to book them.`,
    path: `/pencils/${pencilId}`,
    action: "View the pencil",
    isStale: pencilStatus !== "held",
  }),
  pencil_declined: ({ jobId, crewName, jobTitle, dates }) => ({
    title: `${crewName} has declined your pencil`,
    body: `${jobTitle} · ${dates}. See who else is free.`,
    path: `/jobs/${jobId}`,
    action: "Find other crew",
  }),
  pencil_released: (values) => ({
    title: `Your pencil ${values.isForCrew ? `from ${values.companyName}` : `on ${values.crewName}`} was released`,
    body: values.isForCrew
      ? `You are no longer pencilled for ${values.jobTitle} on ${values.dates}.`
      : describeClash(values),
    path: `/pencils/${values.pencilId}`,
  }),
  pencil_expired: ({ pencilId, isForCrew, companyName, crewName, jobTitle, dates }) => ({
    title: `Your pencil ${isForCrew ? `from ${companyName}` : `on ${crewName}`} has expired`,
    body: `${jobTitle} · ${dates} is no longer pencilled.`,
    path: `/pencils/${pencilId}`,
  }),
} satisfies Record<string, Template>;
