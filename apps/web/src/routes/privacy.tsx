import { createFileRoute } from "@tanstack/react-router";

import { LegalPage } from "@/components/legal/legal-page";
import { LegalSkeleton } from "@/components/legal/legal-skeleton";
import { FramedRouteFailure } from "@/components/shell/framed-route-failure";
import { PRIVACY_NOTICE } from "@dailies/client/legal/privacy";
import { getOperatorQuery } from "@dailies/client/legal/queries";

export const Route = createFileRoute("/privacy")({
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getOperatorQuery(client)),
  pendingComponent: LegalSkeleton,
  errorComponent: FramedRouteFailure,
  component: () => <LegalPage document={PRIVACY_NOTICE} />,
});
