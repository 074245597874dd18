import { createFileRoute } from "@tanstack/react-router";

import { JobForm } from "@/components/jobs/job-form";
import { JobFormSkeleton } from "@/components/jobs/job-form-skeleton";
import { getJobQuery } from "@dailies/client/jobs/queries";
import { getRateMinimumsQuery } from "@dailies/client/rate-minimums/queries";
import { parseTextParam } from "@dailies/client/url-params";

export const Route = createFileRoute("/_app/jobs/new")({
  staticData: { role: "production" },
  validateSearch: (search): { templateId?: string } => ({
    templateId: parseTextParam(search.templateId),
  }),
  loaderDeps: ({ search }) => search,
  loader: ({ context: { client }, deps: { templateId } }) => {
    void client.queryClient.prefetchQuery(getRateMinimumsQuery(client));
    return templateId ? client.queryClient.fetchQuery(getJobQuery(client, templateId)) : undefined;
  },
  pendingComponent: JobFormSkeleton,
  component: PostJobPage,
});

function PostJobPage() {
  const template = Route.useLoaderData();
  return <JobForm key={template?.id} template={template} />;
}
