import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/calendar")({
  staticData: { role: "crew" },
  component: CalendarPage,
});

function CalendarPage() {
  return <PageHeader title="Calendar" />;
}
