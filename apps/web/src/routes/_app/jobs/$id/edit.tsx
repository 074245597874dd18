import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { JobForm } from "@/components/jobs/job-form";
import { JobFormSkeleton } from "@/components/jobs/job-form-skeleton";
import { useClient } from "@dailies/client/context";
import { getJobQuery } from "@dailies/client/jobs/queries";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";

export const Route = createFileRoute("/_app/jobs/$id/edit")({
  staticData: { role: "production" },
  loader: async ({ context: { client }, params }) => {
    void client.queryClient.prefetchQuery(getRateMinimumsQuery(client));
    await client.queryClient.fetchQuery(getJobQuery(client, params.id));
  },
  pendingComponent: JobFormSkeleton,
  component: EditJobPage,
});

function EditJobPage() {
  const { id } = Route.useParams();
  const { data: job } = useSuspenseQuery(getJobQuery(useClient(), id));
  return <JobForm job={job} />;
}
