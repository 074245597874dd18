import type { Job } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";
import { hasJobEnded } from "@dailies/rules/jobs";

const JOB_TABS = ["suggested", "applicants", "pencils"] as const;
export type JobTab = (typeof JOB_TABS)[number];

export function parseJobTab(value: unknown): JobTab | undefined {
  return JOB_TABS.find((tab) => tab === value);
}

function formatTabLabel(name: string, count = 0): string {
  return count > 0 ? `${name} ${count}` : name;
}

/** A job that has ended has no suggestions. One that needs no more crew opens on its pencils. */
export function getJobTabs(
  job: Pick<Job, "status" | "dates" | "supersededDates" | "applicantCount" | "pencilCount">,
  requestedTab: JobTab | undefined,
  today: IsoDate,
) {
  const hasEnded = hasJobEnded(job, today);
  const labels: Record<JobTab, string> = {
    suggested: "Suggested",
    applicants: formatTabLabel("Applicants", job.applicantCount),
    pencils: formatTabLabel("Pencils", job.pencilCount),
  };
  const values = JOB_TABS.filter((value) => value !== "suggested" || !hasEnded);
  const needsCrew = !hasEnded && (job.status === "draft" || job.status === "open");
  const defaultTab: JobTab = needsCrew ? "suggested" : "pencils";
  return {
    tabs: values.map((value) => ({ value, label: labels[value] })),
    tab: values.find((value) => value === requestedTab) ?? defaultTab,
  };
}
