import { IconBuildingBank, IconCurrencyPound, IconLock } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { EarningsSection } from "@/components/invoices/earnings-section";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Fact, PageHeader } from "@/components/ui/page-header";
import { CardSkeleton, PageHeaderSkeleton } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import { useClient } from "@dailies/client/context";
import { getInvoiceTotalsQuery } from "@dailies/client/invoices/queries";
import { PAYOUT_NOTES, summarisePayouts } from "@dailies/client/payouts/labels";
import { useStartOnboarding } from "@dailies/client/payouts/mutations";
import { getPayoutStatusQuery } from "@dailies/client/payouts/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

const COLUMN_CLASSES = "grid grid-cols-1 items-start gap-8 md:grid-cols-[minmax(0,1fr)_22rem]";

export const Route = createFileRoute("/_app/payouts")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) =>
    Promise.all([
      client.queryClient.ensureQueryData(getPayoutStatusQuery(client)),
      client.queryClient.ensureQueryData(getInvoiceTotalsQuery(client)),
    ]),
  pendingComponent: PayoutsSkeleton,
  component: PayoutsPage,
});

function PayoutsSkeleton() {
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeaderSkeleton />
      <div className={COLUMN_CLASSES}>
        <CardSkeleton className="h-46" />
        <CardSkeleton className="h-46" />
      </div>
    </div>
  );
}

function PayoutsPage() {
  const { data: payouts } = useSuspenseQuery(getPayoutStatusQuery(useClient()));
  const onboarding = useStartOnboarding("web", (url) => window.location.assign(url));
  const { tone, status, title, description, action } = summarisePayouts(payouts);
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader title={SCREEN_TITLES.payouts} />
      <div className={COLUMN_CLASSES}>
        <div>
          <Card className="flex flex-col gap-4">
            <div aria-live="polite">
              <StatusTag tone={tone}>{status}</StatusTag>
              <h2 className="font-display mt-2.5 text-2xl">{title}</h2>
              <p className="text-muted mt-1">{description}</p>
            </div>
            <Button
              variant={action.variant}
              isPending={onboarding.isPending}
              onClick={() => onboarding.mutate()}
            >
              {action.label}
            </Button>
          </Card>
          <div className="text-muted mt-5 space-y-2.5">
            <Fact icon={IconCurrencyPound}>{PAYOUT_NOTES.fullRate}</Fact>
            <Fact icon={IconBuildingBank}>{PAYOUT_NOTES.directPayment}</Fact>
            <Fact icon={IconLock}>{PAYOUT_NOTES.privacy}</Fact>
          </div>
        </div>
        <EarningsSection />
      </div>
    </div>
  );
}
