import { createFileRoute } from "@tanstack/react-router";

import { CrewHome } from "@/components/home/crew-home";
import { ProductionHome } from "@/components/jobs/production-home";
import { loadRole } from "@/lib/session-hint";
import { useAccount } from "@dailies/client/accounts/queries";
import { prefetchCrewHome } from "@dailies/client/home/queries";
import { getJobsQuery } from "@dailies/client/jobs/queries";
import { getPendingReviewsQuery } from "@dailies/client/reviews/queries";

export const Route = createFileRoute("/_app/home")({
  loader: async ({ context: { client } }) => {
    const role = await loadRole(client);
    if (role === "crew") prefetchCrewHome(client);
    if (role === "production") {
      void client.queryClient.prefetchInfiniteQuery(getJobsQuery(client));
      void client.queryClient.prefetchInfiniteQuery(getPendingReviewsQuery(client));
    }
  },
  component: HomePage,
});

function HomePage() {
  return useAccount().role === "crew" ? <CrewHome /> : <ProductionHome />;
}
