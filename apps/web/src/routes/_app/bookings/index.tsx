import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/bookings/")({
  component: BookingsPage,
});

function BookingsPage() {
  return <PageHeader title="Bookings" />;
}
