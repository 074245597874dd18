import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";

import { PaymentResultCard } from "@/components/payments/payment-result-card";
import { ShootCheckout } from "@/components/shoots/shoot-checkout";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { getCheckoutQuery } from "@dailies/client/payments/checkouts";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";
import { findSolePaidBookingId } from "@dailies/client/payments/results";
import { summariseShootCheckout } from "@dailies/client/shoots/checkout";
import { useNow } from "@dailies/client/time/hooks";

export default function CheckoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCheckoutQuery(useClient(), id));
  const now = useNow();
  const shootSummary = query.data && summariseShootCheckout(query.data, now);
  if (shootSummary) return <ShootCheckout summary={shootSummary} />;
  const bookingId = query.data && findSolePaidBookingId(query.data);
  if (bookingId) return <Redirect href={`/bookings/${bookingId}`} />;
  return (
    <Screen title={PAYMENT_LABELS.payment}>
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={1} hasAvatar />}>
        {({ payments }) =>
          payments.map((payment) => (
            <PaymentResultCard key={payment.booking.id} payment={payment} />
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
