import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/jobs/$id/edit")({
  staticData: { role: "production" },
  component: EditJobPage,
});

function EditJobPage() {
  return <PageHeader title="Edit job" />;
}
