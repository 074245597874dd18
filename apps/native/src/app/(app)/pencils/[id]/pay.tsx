import IconPencilOff from "@tabler/icons-react-native/IconPencilOff";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";

import { PayFooter } from "@/components/payments/pay-footer";
import { PaymentConfirmation } from "@/components/payments/payment-confirmation";
import { PaymentResultCard } from "@/components/payments/payment-result-card";
import { PaymentSkeleton } from "@/components/payments/payment-skeleton";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import type { BookingDetail } from "@dailies/api/types.gen";
import { getOpenBookingQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { PAYMENT_TITLE } from "@dailies/client/payments/labels";
import {
  findSecuredPayment,
  NEXT_STEP_LABELS,
  UNPAYABLE_TITLE,
} from "@dailies/client/payments/results";

function RefusalScreen({ pencilId, message }: { pencilId: string; message: string }) {
  return (
    <Screen title={PAYMENT_TITLE}>
      <EmptyState
        icon={IconPencilOff}
        title={UNPAYABLE_TITLE}
        description={message}
        action={
          <Button
            label={NEXT_STEP_LABELS.pencil}
            role="link"
            onPress={() => router.dismissTo(`/pencils/${pencilId}`)}
          />
        }
      />
    </Screen>
  );
}

function BookingPaymentScreen({ booking }: { booking: BookingDetail }) {
  const payment = findSecuredPayment(booking);
  return (
    <Screen title={PAYMENT_TITLE} footer={!payment && <PayFooter booking={booking} />}>
      {payment ? (
        <PaymentResultCard payment={payment} />
      ) : (
        <PaymentConfirmation booking={booking} />
      )}
    </Screen>
  );
}

export default function PayScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getOpenBookingQuery(useClient(), id));
  return (
    <QueryScreen title={PAYMENT_TITLE} query={query} skeleton={<PaymentSkeleton />}>
      {(result) =>
        result.booking === null ? (
          <RefusalScreen pencilId={id} message={result.refusalMessage} />
        ) : (
          <BookingPaymentScreen booking={result.booking} />
        )
      }
    </QueryScreen>
  );
}
