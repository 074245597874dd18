import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute, Navigate } from "@tanstack/react-router";

import { PaymentResultCard } from "@/components/payments/payment-result-card";
import { PaymentSkeleton } from "@/components/payments/payment-skeleton";
import { ShootCheckout } from "@/components/shoots/shoot-checkout";
import { PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { getCheckoutQuery } from "@dailies/client/payments/checkouts";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";
import { findSolePaidBookingId } from "@dailies/client/payments/results";
import { summariseShootCheckout } from "@dailies/client/shoots/checkout";
import { useNow } from "@dailies/client/time/hooks";

export const Route = createFileRoute("/_app/checkouts/$id")({
  staticData: { role: "production" },
  loader: ({ context: { client }, params }) =>
    client.queryClient.fetchQuery(getCheckoutQuery(client, params.id)),
  pendingComponent: PaymentSkeleton,
  component: CheckoutPage,
});

function CheckoutPage() {
  const { id } = Route.useParams();
  const { data: checkout } = useSuspenseQuery(getCheckoutQuery(useClient(), id));
  const shootSummary = summariseShootCheckout(checkout, useNow());
  if (shootSummary) return <ShootCheckout summary={shootSummary} />;
  const bookingId = findSolePaidBookingId(checkout);
  if (bookingId) return <Navigate to="/bookings/$id" params={{ id: bookingId }} replace />;
  return (
    <div className="mx-auto max-w-lg">
      <PageHeader title={PAYMENT_LABELS.payment} />
      <div className="flex flex-col gap-3">
        {checkout.payments.map((payment) => (
          <PaymentResultCard key={payment.booking.id} payment={payment} />
        ))}
      </div>
    </div>
  );
}
