import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/home")({
  component: HomePage,
});

function HomePage() {
  return <PageHeader title="Home" />;
}
