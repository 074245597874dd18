import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";

import { PaymentResultCard } from "@/components/payments/payment-result-card";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { useClient } from "@dailies/client/context";
import { getCheckoutQuery } from "@dailies/client/payments/queries";
import { findSolePaidBookingId } from "@dailies/client/payments/results";

export default function CheckoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getCheckoutQuery(useClient(), id));
  const bookingId = query.data && findSolePaidBookingId(query.data);
  if (bookingId) return <Redirect href={`/bookings/${bookingId}`} />;
  return (
    <Screen title="Payment">
      <QueryBoundary query={query}>
        {({ payments }) =>
          payments.map((payment) => (
            <PaymentResultCard key={payment.booking.id} payment={payment} />
          ))
        }
      </QueryBoundary>
    </Screen>
  );
}
