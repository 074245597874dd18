import { createFileRoute } from "@tanstack/react-router";

import { LegalPage } from "@/components/legal/legal-page";
import { FramedRouteFailure } from "@/components/shell/framed-route-failure";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { PageLayout } from "@/components/shell/page-layout";
import { PRIVACY_NOTICE } from "@dailies/client/legal/privacy";
import { getOperatorQuery } from "@dailies/client/legal/queries";

export const Route = createFileRoute("/privacy")({
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getOperatorQuery(client)),
  pendingComponent: () => (
    <PageLayout>
      <NarrowPageSkeleton />
    </PageLayout>
  ),
  errorComponent: FramedRouteFailure,
  component: () => <LegalPage document={PRIVACY_NOTICE} />,
});
