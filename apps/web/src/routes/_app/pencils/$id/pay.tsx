import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/pencils/$id/pay")({
  staticData: { role: "production" },
  component: PayPage,
});

function PayPage() {
  return <PageHeader title="Confirm and pay" />;
}
