import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/checkouts/$id")({
  staticData: { role: "production" },
  component: CheckoutPage,
});

function CheckoutPage() {
  return <PageHeader title="Payment" />;
}
