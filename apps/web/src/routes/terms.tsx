import { createFileRoute } from "@tanstack/react-router";

import { LegalPage } from "@/components/legal/legal-page";
import { FramedRouteFailure } from "@/components/shell/framed-route-failure";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { PageLayout } from "@/components/shell/page-layout";
import { getOperatorQuery } from "@dailies/client/legal/queries";
import { TERMS_OF_USE } from "@dailies/client/legal/terms";

export const Route = createFileRoute("/terms")({
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getOperatorQuery(client)),
  pendingComponent: () => (
    <PageLayout>
      <NarrowPageSkeleton />
    </PageLayout>
  ),
  errorComponent: FramedRouteFailure,
  component: () => <LegalPage document={TERMS_OF_USE} />,
});
