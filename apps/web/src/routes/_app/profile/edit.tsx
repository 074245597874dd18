import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/profile/edit")({
  staticData: { role: "crew" },
  component: ProfileEditPage,
});

function ProfileEditPage() {
  return <PageHeader title="Your profile" />;
}
