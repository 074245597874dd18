import { isJobUrgent } from "@dailies/rules/jobs";
import { toLondonDate } from "@dailies/rules/london-time";

import type { Template } from "../template";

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
  }),
  job_cancelled: ({ jobId, jobTitle, companyName }) => ({
    title: "A job you applied for has been cancelled",
    body: `${companyName} has cancelled ${jobTitle}.`,
    path: `/jobs/${jobId}`,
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
  }),
} satisfies Record<string, Template>;
