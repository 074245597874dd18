import type { Job } from "@dailies/api/types.gen";

const JOB_TABS = ["suggested", "applicants", "pencils"] as const;
export type JobTab = (typeof JOB_TABS)[number];

export function parseJobTab(value: unknown): JobTab | undefined {
  return JOB_TABS.find((tab) => tab === value);
}

/** Nobody can be pencilled on a filled or cancelled job, so it opens on its pencils. */
export function getDefaultJobTab({ status }: Job): JobTab {
  return status === "filled" || status === "cancelled" ? "pencils" : "suggested";
}

export function listJobTabs(job: Job): { value: JobTab; label: string }[] {
  return [
    { value: "suggested", label: "Suggested" },
    {
      value: "applicants",
      label: job.applicantCount ? `Applicants ${job.applicantCount}` : "Applicants",
    },
    { value: "pencils", label: job.pencilCount ? `Pencils ${job.pencilCount}` : "Pencils" },
  ];
}
