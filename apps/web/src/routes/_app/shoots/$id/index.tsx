import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ShootOverview } from "@/components/shoots/shoot-overview";
import { useClient } from "@dailies/client/context";
import { getShootQuery } from "@dailies/client/shoots/queries";

export const Route = createFileRoute("/_app/shoots/$id/")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.ensureQueryData(getShootQuery(client, params.id)),
  component: ShootPage,
});

function ShootPage() {
  const { id } = Route.useParams();
  const { data: shoot } = useSuspenseQuery(getShootQuery(useClient(), id));
  return <ShootOverview key={id} shoot={shoot} />;
}
