import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { CrewJob } from "@/components/jobs/crew-job";
import { JobSkeleton } from "@/components/jobs/job-skeleton";
import { ProductionJob } from "@/components/jobs/production-job";
import { loadRole } from "@/lib/session-hint";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { type CrewFilters, parseCrewFilters } from "@dailies/client/crew/filters";
import { prefetchJobLists } from "@dailies/client/jobs/prefetch";
import { getJobQuery } from "@dailies/client/jobs/queries";
import { type JobTab, parseJobTab } from "@dailies/client/jobs/tabs";

export const Route = createFileRoute("/_app/jobs/$id/")({
  validateSearch: (search): CrewFilters & { tab?: JobTab } => ({
    tab: parseJobTab(search.tab),
    ...parseCrewFilters(search),
  }),
  loaderDeps: ({ search }) => ({ tab: search.tab, filters: parseCrewFilters(search) }),
  loader: async ({ context: { client }, params: { id: jobId }, deps }) => {
    const isCrew = (await loadRole(client)) === "crew";
    const listRequest = prefetchJobLists(client, jobId, { isCrew, ...deps });
    await client.queryClient.ensureQueryData(getJobQuery(client, jobId));
    // A crew member's pencils decide whether the application form is shown.
    if (isCrew) await listRequest;
  },
  pendingComponent: JobSkeleton,
  component: JobPage,
});

function JobPage() {
  const { id } = Route.useParams();
  const { role } = useAccount();
  const { data: job } = useSuspenseQuery(getJobQuery(useClient(), id));
  return role === "crew" ? <CrewJob job={job} /> : <ProductionJob job={job} />;
}
