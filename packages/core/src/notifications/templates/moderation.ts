import type { Template } from "../template";

export const moderationTemplates = {
  account_suspended: () => ({
    title: "Your account has been suspended",
    body: "Your paid bookings stand, and you can still reach them and your invoices.",
    path: "/home",
    action: "See why",
  }),
  account_reinstated: () => ({
    title: "Your account has been reinstated",
    body: "You can use Dailies again. Pencils and jobs that ended have not been restored.",
    path: "/home",
    action: "Open Dailies",
  }),
  job_hidden: ({ jobId, dates }) => ({
    title: "One of your jobs has been removed",
    body: `Our staff removed your job for ${dates} because it broke the terms of use. Its paid bookings stand.`,
    path: `/jobs/${jobId}`,
    action: "View the job",
  }),
} satisfies Record<string, Template>;
