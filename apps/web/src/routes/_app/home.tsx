import { createFileRoute, lazyRouteComponent } from "@tanstack/react-router";

import { HomeSkeleton } from "@/components/home/home-skeleton";
import { loadRole } from "@/lib/session-hint";
import { useAccount } from "@dailies/client/accounts/queries";
import { prefetchCrewHome } from "@dailies/client/home/queries";
import { getHoldSummaryQuery } from "@dailies/client/home/urgent-hold";
import { getJobsQuery } from "@dailies/client/jobs/queries";
import { getPendingReviewsQuery } from "@dailies/client/reviews/queries";

// Each role downloads only its own home.
const CrewHome = lazyRouteComponent(() => import("@/components/home/crew-home"), "CrewHome");
const ProductionHome = lazyRouteComponent(
  () => import("@/components/home/production-home"),
  "ProductionHome",
);

export const Route = createFileRoute("/_app/home")({
  loader: async ({ context: { client } }) => {
    const role = await loadRole(client);
    if (role === "crew") {
      prefetchCrewHome(client);
      await CrewHome.preload?.();
    }
    if (role === "production") {
      void client.queryClient.prefetchInfiniteQuery(getJobsQuery(client));
      void client.queryClient.prefetchQuery(getHoldSummaryQuery(client));
      void client.queryClient.prefetchInfiniteQuery(getPendingReviewsQuery(client));
      await ProductionHome.preload?.();
    }
  },
  pendingComponent: HomeSkeleton,
  component: HomePage,
});

function HomePage() {
  return useAccount().role === "crew" ? <CrewHome /> : <ProductionHome />;
}
