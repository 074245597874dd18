import { formatDates, formatDay, toDisplayedExpiry } from "@dailies/rules/date-format";
import { toLondonDate, toLondonTime } from "@dailies/rules/london-time";

import type { NotificationContent, Template, TemplateValues } from "../template";

/** Names the dates that were lost and those that remain, and never the other production. */
function describeClash({ pencil, crewName, jobTitle }: TemplateValues): string {
  const { dates = [], lostDates = [] } = pencil ?? {};
  const remainingDates = dates.filter((date) => !lostDates.includes(date));
  const loss = `${crewName} has been booked on ${formatDates(lostDates)}, so your pencil for ${jobTitle} has ended.`;
  return remainingDates.length > 0
    ? `${loss} You can offer ${formatDates(remainingDates)} again.`
    : loss;
}

function describeRelease({ pencil, jobTitle, dates }: TemplateValues): string {
  const release = `You are no longer pencilled for ${jobTitle} on ${dates}`;
  return pencil?.lostDates.length
    ? `${release}, because you were booked for another job on ${formatDates(pencil.lostDates)}.`
    : `${release}.`;
}

/** Gives an open pencil's deadline and the reader's next step, or how the pencil ended. */
export function describeExpiry({ pencil, pencilStatus, isForCrew }: TemplateValues): string {
  // A mail can be read on a later day, so the date is never "today" or "tomorrow".
  const instant = pencil && toDisplayedExpiry(pencil.expiresAt);
  const expiry = instant && `on ${formatDay(toLondonDate(instant))} at ${toLondonTime(instant)}`;
  if (pencilStatus === "offered") {
    const nextStep = isForCrew ? "Accept the hold or decline." : "They have not answered yet.";
    return `The pencil expires ${expiry}. ${nextStep}`;
  }
  if (pencilStatus === "held") {
    const nextStep = isForCrew ? "They have not confirmed yet." : "Confirm and pay to book them.";
    return `The pencil expires ${expiry}. ${nextStep}`;
  }
  return pencilStatus === "booked" ? "It has since been booked." : "It has since ended.";
}

export function buildOfferContent(values: TemplateValues, title: string): NotificationContent {
  return {
    title,
    body: `${values.jobTitle} · ${values.dates} · ${values.dayRate} a day. ${describeExpiry(values)}`,
    path: `/pencils/${values.pencilId}`,
    action: "Answer the pencil",
    isStale: values.pencilStatus !== "offered",
  };
}

export const pencilTemplates = {
  pencil_offered: (values) => buildOfferContent(values, `${values.companyName} has pencilled you`),
  pencil_rescheduled: (values) =>
    buildOfferContent(values, `${values.companyName} has moved your pencil to new dates`),
  pencil_accepted: (values) => ({
    title: `${values.crewName} has accepted your hold`,
    body: `${values.jobTitle} · ${values.dates}. ${describeExpiry(values)}`,
    path: `/pencils/${values.pencilId}`,
    action: "View the pencil",
    isStale: values.pencilStatus !== "held",
  }),
  pencil_declined: ({ jobId, crewName, jobTitle, dates }) => ({
    title: `${crewName} has declined your pencil`,
    body: `${jobTitle} · ${dates}. See who else is free.`,
    path: `/jobs/${jobId}`,
    action: "Find other crew",
  }),
  pencil_released: (values) => ({
    title: `Your pencil ${values.isForCrew ? `from ${values.companyName}` : `on ${values.crewName}`} was released`,
    body: values.isForCrew ? describeRelease(values) : describeClash(values),
    path: `/pencils/${values.pencilId}`,
    action: "View the pencil",
  }),
  pencil_expired: ({ pencilId, isForCrew, companyName, crewName, jobTitle, dates }) => ({
    title: `Your pencil ${isForCrew ? `from ${companyName}` : `on ${crewName}`} has expired`,
    body: `${jobTitle} · ${dates}. ${isForCrew ? "It was not confirmed in time." : "You can offer it again if they are still free."}`,
    path: `/pencils/${pencilId}`,
    action: "View the pencil",
  }),
} satisfies Record<string, Template>;
