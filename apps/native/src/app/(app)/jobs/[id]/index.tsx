import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { CrewJob } from "@/components/jobs/crew-job";
import { ProductionJob } from "@/components/jobs/production-job";
import { QueryScreen } from "@/components/ui/query-boundary";
import { SkeletonLines, SkeletonRows } from "@/components/ui/skeleton";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { prefetchJobLists } from "@dailies/client/jobs/prefetch";
import { getJobQuery } from "@dailies/client/jobs/queries";
import { parseJobTab } from "@dailies/client/jobs/tabs";

export default function JobScreen() {
  const client = useClient();
  const { id: jobId, tab: tabParam } = useLocalSearchParams<{ id: string; tab?: string }>();
  const tab = parseJobTab(tabParam);
  const isCrew = useAccount().role === "crew";
  const query = useQuery(getJobQuery(client, jobId));

  // The lists mount only after the job has loaded, so their requests start here.
  useEffect(() => {
    void prefetchJobLists(client, jobId, { isCrew, tab });
  }, [client, isCrew, jobId, tab]);

  return (
    <QueryScreen
      key={jobId}
      title={JOB_LABELS.job}
      query={query}
      skeleton={isCrew ? <SkeletonLines lineCount={5} /> : <SkeletonRows hasAvatar />}
    >
      {(job) => (isCrew ? <CrewJob job={job} /> : <ProductionJob job={job} requestedTab={tab} />)}
    </QueryScreen>
  );
}
