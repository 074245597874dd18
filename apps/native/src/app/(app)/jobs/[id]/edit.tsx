import { usePrefetchQuery, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { JobForm } from "@/components/jobs/job-form";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { getJobQuery } from "@dailies/client/jobs/queries";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";

export default function EditJobScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useClient();
  usePrefetchQuery(getRateMinimumsQuery(client));
  const query = useQuery(getJobQuery(client, id));
  return (
    <QueryScreen title={JOB_LABELS.edit} query={query} skeleton={<FormSkeleton />}>
      {(job) => <JobForm key={id} job={job} />}
    </QueryScreen>
  );
}
