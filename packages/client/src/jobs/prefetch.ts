import { getApplicantsQuery } from "../applications/queries";
import type { Client } from "../client";
import type { CrewFilters } from "../crew/filters";
import { getSuggestedCrewQuery } from "../crew/queries";
import { getOpenPencilsQuery } from "../pencils/open-pencils";
import { getPencilsQuery } from "../pencils/queries";
import type { JobTab } from "./tabs";

interface JobListOptions {
  isCrew: boolean;
  tab?: JobTab;
  filters?: CrewFilters;
}

/** Starts the requests of a job screen's lists, so that they do not wait for the job itself. */
export function prefetchJobLists(
  client: Client,
  jobId: string,
  { isCrew, tab, filters = {} }: JobListOptions,
): Promise<void> {
  const { queryClient } = client;
  if (!isCrew) void queryClient.prefetchInfiniteQuery(getOpenPencilsQuery(client, jobId));
  if (isCrew || tab === "pencils") {
    return queryClient.prefetchInfiniteQuery(getPencilsQuery(client, { jobId }));
  }
  return tab === "applicants"
    ? queryClient.prefetchInfiniteQuery(getApplicantsQuery(client, jobId))
    : queryClient.prefetchInfiniteQuery(getSuggestedCrewQuery(client, jobId, filters));
}
