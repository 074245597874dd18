import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { ShootLink } from "@/components/shoots/shoot-link";
import { ShootPayment } from "@/components/shoots/shoot-payment";
import { DetailSkeleton } from "@/components/ui/detail-skeleton";
import { PageHeader } from "@/components/ui/page-header";
import { useClient } from "@dailies/client/context";
import { PAYMENT_TITLE } from "@dailies/client/payments/labels";
import { describePaymentChoice } from "@dailies/client/shoots/payment";
import { getShootBookingsQuery } from "@dailies/client/shoots/queries";

export const Route = createFileRoute("/_app/shoots/$id/pay")({
  staticData: { role: "production" },
  // The loader creates bookings, which hovering over a link must not do.
  preload: false,
  // The default selection is computed once, so each visit must wait for current holds.
  gcTime: 0,
  loader: ({ context: { client }, params }) =>
    client.queryClient.fetchQuery(getShootBookingsQuery(client, params.id)),
  pendingComponent: DetailSkeleton,
  component: PayShootPage,
});

function PayShootPage() {
  const { id } = Route.useParams();
  const { data } = useSuspenseQuery(getShootBookingsQuery(useClient(), id));
  return (
    <>
      <PageHeader title={PAYMENT_TITLE} eyebrow={<ShootLink id={id} name={data.shoot.name} />}>
        {data.bookings.length > 0 && describePaymentChoice(data.shoot)}
      </PageHeader>
      <ShootPayment {...data} />
    </>
  );
}
