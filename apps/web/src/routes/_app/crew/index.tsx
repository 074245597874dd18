import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/crew/")({
  staticData: { role: "production" },
  component: CrewSearchPage,
});

function CrewSearchPage() {
  return <PageHeader title="Find crew" />;
}
