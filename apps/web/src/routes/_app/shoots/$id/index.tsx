import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ShootOverview } from "@/components/shoots/shoot-overview";
import { CardSkeleton, ListSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { getShootQuery } from "@dailies/client/shoots/queries";

export const Route = createFileRoute("/_app/shoots/$id/")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getShootQuery(client, params.id)),
  pendingComponent: () => (
    <>
      <PageHeaderSkeleton />
      <CardSkeleton className="mb-4 h-64 lg:h-28" />
      <ListSkeleton rowCount={6} />
    </>
  ),
  component: ShootPage,
});

function ShootPage() {
  const { id } = Route.useParams();
  const { data: shoot } = useSuspenseQuery(getShootQuery(useClient(), id));
  return <ShootOverview shoot={shoot} />;
}
