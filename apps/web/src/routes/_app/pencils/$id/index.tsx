import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { HistorySection } from "@/components/history/history-section";
import { PayoutPrompt } from "@/components/payouts/payout-prompt";
import { CounterpartSection } from "@/components/pencils/counterpart-section";
import { PencilHeader } from "@/components/pencils/pencil-header";
import { PencilSummary } from "@/components/pencils/pencil-summary";
import { TermsSection } from "@/components/pencils/terms-section";
import { DetailLayout } from "@/components/ui/detail-layout";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { loadRole } from "@/lib/session-hint";
import { useClient } from "@dailies/client/context";
import { getDiaryQuery } from "@dailies/client/diary/queries";
import { getPayoutStatusQuery } from "@dailies/client/payouts/queries";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { getPencilQuery } from "@dailies/client/pencils/queries";
import { isPencilOpen } from "@dailies/rules/pencils";

export const Route = createFileRoute("/_app/pencils/$id/")({
  loader: async ({ context: { client }, params }) => {
    if ((await loadRole(client)) === "crew") {
      void client.queryClient.prefetchQuery(getPayoutStatusQuery(client));
      void client.queryClient.prefetchQuery(getDiaryQuery(client));
    }
    await client.queryClient.ensureQueryData(getPencilQuery(client, params.id));
  },
  pendingComponent: DetailSkeleton,
  component: PencilPage,
});

function PencilPage() {
  const { id } = Route.useParams();
  const { data: pencil } = useSuspenseQuery(getPencilQuery(useClient(), id));
  return (
    <>
      <PencilHeader pencil={pencil} eyebrow={PENCIL_LABELS.pencil} />
      <DetailLayout
        summary={
          <>
            <PencilSummary pencil={pencil} />
            {isPencilOpen(pencil.status) && <PayoutPrompt />}
          </>
        }
      >
        <CounterpartSection pencil={pencil} />
        <TermsSection pencil={pencil} />
        <HistorySection events={pencil.history} />
      </DetailLayout>
    </>
  );
}
