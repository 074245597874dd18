import { IconPencilOff } from "@tabler/icons-react";
import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { PaymentConfirmation } from "@/components/payments/payment-confirmation";
import { PaymentResultCard } from "@/components/payments/payment-result-card";
import { PaymentSkeleton } from "@/components/payments/payment-skeleton";
import { BackLink } from "@/components/ui/back-link";
import { ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { getOpenBookingQuery } from "@dailies/client/bookings/queries";
import { useClient } from "@dailies/client/context";
import { PAYMENT_TITLE } from "@dailies/client/payments/labels";
import {
  findSecuredPayment,
  NEXT_STEP_LABELS,
  UNPAYABLE_TITLE,
} from "@dailies/client/payments/results";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";

export const Route = createFileRoute("/_app/pencils/$id/pay")({
  staticData: { role: "production" },
  // The loader creates the booking, which hovering over a link must not do.
  preload: false,
  loader: ({ context: { client }, params }) =>
    client.queryClient.fetchQuery(getOpenBookingQuery(client, params.id)),
  pendingComponent: PaymentSkeleton,
  component: PayPage,
});

function BookingPayment({ pencilId }: { pencilId: string }) {
  const { data: result } = useSuspenseQuery(getOpenBookingQuery(useClient(), pencilId));
  if (result.booking === null) {
    return (
      <EmptyState
        icon={IconPencilOff}
        title={UNPAYABLE_TITLE}
        description={result.refusalMessage}
        action={
          <ButtonLink variant="primary" to="/pencils/$id" params={{ id: pencilId }}>
            {NEXT_STEP_LABELS.pencil}
          </ButtonLink>
        }
      />
    );
  }
  const payment = findSecuredPayment(result.booking);
  return payment ? (
    <PaymentResultCard payment={payment} />
  ) : (
    <PaymentConfirmation booking={result.booking} />
  );
}

function PayPage() {
  const { id } = Route.useParams();
  return (
    <div className="mx-auto max-w-lg">
      <PageHeader
        eyebrow={
          <BackLink to="/pencils/$id" params={{ id }}>
            {PENCIL_LABELS.pencil}
          </BackLink>
        }
        title={PAYMENT_TITLE}
      />
      <BookingPayment pencilId={id} />
    </div>
  );
}
