import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/jobs/new")({
  staticData: { role: "production" },
  component: PostJobPage,
});

function PostJobPage() {
  return <PageHeader title="Post a job" />;
}
