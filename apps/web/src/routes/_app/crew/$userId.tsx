import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/crew/$userId")({
  component: CrewProfilePage,
});

function CrewProfilePage() {
  return <PageHeader title="Crew profile" />;
}
