import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/company")({
  staticData: { role: "production" },
  component: CompanyPage,
});

function CompanyPage() {
  return <PageHeader title="Your company" />;
}
