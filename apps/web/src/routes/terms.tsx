import { createFileRoute } from "@tanstack/react-router";

import { LegalPage } from "@/components/legal/legal-page";
import { LegalSkeleton } from "@/components/legal/legal-skeleton";
import { FramedRouteFailure } from "@/components/shell/framed-route-failure";
import { getOperatorQuery } from "@dailies/client/legal/queries";
import { TERMS_OF_USE } from "@dailies/client/legal/terms";

export const Route = createFileRoute("/terms")({
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getOperatorQuery(client)),
  pendingComponent: LegalSkeleton,
  errorComponent: FramedRouteFailure,
  component: () => <LegalPage document={TERMS_OF_USE} />,
});
