import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/payouts")({
  staticData: { role: "crew" },
  component: PayoutsPage,
});

function PayoutsPage() {
  return <PageHeader title="Payouts" />;
}
