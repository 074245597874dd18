import { summariseDates } from "@dailies/rules/date-format";
import { isJobUrgent } from "@dailies/rules/jobs";
import { toLondonDate } from "@dailies/rules/london-time";
import { isOnSupersededDates, listCurrentDates } from "@dailies/rules/shoots";

import type { Template, TemplateValues } from "../template";

export function describeShootMove({
  job,
  pencil,
  jobTitle,
  dates,
  bookingStatus,
  isForCrew,
  crewName,
  now,
}: TemplateValues): string {
  if (!job || !pencil || bookingStatus !== "paid") {
    return `${jobTitle}. Your booking has since been cancelled.`;
  }
  const move = `${jobTitle} is now on ${summariseDates(listCurrentDates(job), toLondonDate(now))}.`;
  const advice = isForCrew
    ? "Check with the production before you travel."
    : `Tell ${crewName} whether to travel.`;
  return isOnSupersededDates(pencil, job)
    ? `${move} Your booking for ${dates} stands unless it is cancelled. ${advice}`
    : `${move} Your booking for ${dates} is not affected.`;
}

export const jobTemplates = {
  job_alert: ({ jobId, job, jobTitle, companyName, dates, dayRate, now }) => ({
    title: `${job && isJobUrgent(job, toLondonDate(now)) ? "Urgent" : "New"} job: ${jobTitle}`,
    body: `${companyName} · ${dates} · ${job?.town} · ${dayRate} a day`,
    path: `/jobs/${jobId}`,
    action: "View the job",
    isStale: job?.status !== "open",
  }),
  job_filled: ({ jobId, jobTitle, companyName }) => ({
    title: "A job you applied for has been filled",
    body: `${companyName} has booked its crew for ${jobTitle}.`,
    path: `/jobs/${jobId}`,
    action: "View the job",
  }),
  job_cancelled: ({ jobId, jobTitle, companyName }) => ({
    title: "A job you applied for has been cancelled",
    body: `${companyName} has cancelled ${jobTitle}.`,
    path: `/jobs/${jobId}`,
    action: "View the job",
  }),
  job_moved: ({ jobId, job, jobTitle, companyName, dates }) => ({
    title: "A job you applied for has new dates",
    body: `${companyName} has moved ${jobTitle} to ${dates}. If you can’t do them, withdraw your application.`,
    path: `/jobs/${jobId}`,
    action: "View the job",
    isStale: job?.status !== "open",
  }),
  shoot_moved: (values) => ({
    title: `${values.companyName} has changed the shoot’s dates`,
    body: describeShootMove(values),
    path: `/bookings/${values.bookingId}`,
    action: "View the booking",
    isStale: values.bookingStatus !== "paid",
  }),
  application_received: ({ jobId, jobTitle, crewName }) => ({
    title: `${crewName} has applied`,
    body: `See their availability for ${jobTitle}.`,
    path: `/jobs/${jobId}?tab=applicants`,
    action: "View applicants",
  }),
  application_declined: ({ jobId, jobTitle, companyName }) => ({
    title: "Your application was not taken forward",
    body: `${companyName} has declined your application for ${jobTitle}.`,
    path: `/jobs/${jobId}`,
    action: "View the job",
  }),
} satisfies Record<string, Template>;
