import type { Job } from "@dailies/api/types.gen";

import { getApplicantsQuery } from "../applications/queries";
import type { Client } from "../client";
import type { CrewFilters } from "../crew/filters";
import { getSuggestedCrewQuery } from "../crew/queries";
import { getPencilsQuery } from "../pencils/queries";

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

/** Loads the list of `tab`, so that it does not wait for the job itself. */
export function prefetchJobTab(
  client: Client,
  jobId: string,
  { tab, filters = {} }: { tab?: JobTab; filters?: CrewFilters },
): Promise<void> {
  const { queryClient } = client;
  if (tab === "applicants")
    return queryClient.prefetchInfiniteQuery(getApplicantsQuery(client, jobId));
  if (tab === "pencils")
    return queryClient.prefetchInfiniteQuery(getPencilsQuery(client, { jobId }));
  return queryClient.prefetchInfiniteQuery(getSuggestedCrewQuery(client, jobId, filters));
}
