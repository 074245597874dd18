import { createFileRoute } from "@tanstack/react-router";

import { PageHeader } from "@/components/ui/page-header";

export const Route = createFileRoute("/_app/bookings/$id")({
  component: BookingPage,
});

function BookingPage() {
  return <PageHeader title="Booking" />;
}
