import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/jobs/$id/")({
  component: JobPage,
});

function JobPage() {
  return <PageHeader title="Job" />;
}
