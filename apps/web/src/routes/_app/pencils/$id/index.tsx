import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/pencils/$id/")({
  component: PencilPage,
});

function PencilPage() {
  return <PageHeader title="Pencil" />;
}
