import { createFileRoute } from "@tanstack/react-router";

import { LegalPage } from "@/components/legal/legal-page";
import { PageLayout } from "@/components/shell/page-layout";
import { PRIVACY_NOTICE } from "@dailies/client/legal/privacy";
import { getOperatorQuery } from "@dailies/client/legal/queries";

export const Route = createFileRoute("/privacy")({
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getOperatorQuery(client)),
  pendingComponent: () => <PageLayout />,
  component: () => <LegalPage document={PRIVACY_NOTICE} />,
});
