import {
  IconAlertTriangle,
  IconBuildingBank,
  IconClock,
  IconCreditCard,
  IconLockOpen,
} from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Fact } from "@/components/ui/page-header";
import { PriceLines } from "@/components/ui/price-lines";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useAddPlace } from "@dailies/client/jobs/mutations";
import { getPaymentNotice, usePaymentConfirmation } from "@dailies/client/payments/confirmation";
import { PAYMENT_LABELS } from "@dailies/client/payments/labels";
import { useItemisedTable } from "@dailies/client/payments/price-lines";

import { Payee } from "./payee";
import { usePayBookings } from "./use-pay-bookings";

export function PaymentConfirmation({ booking }: { booking: BookingDetail }) {
  const confirmation = usePaymentConfirmation(booking);
  const price = useItemisedTable({ ...booking.pencil, price: booking });
  const addPlace = useAddPlace(booking.pencil.jobId);
  const pay = usePayBookings({ bookingIds: [booking.id], expectedTotalPence: booking.totalPence });
  const notice = getPaymentNotice(booking, pay.error);

  return (
    <div className="flex flex-col gap-5">
      <Payee pencil={booking.pencil} />
      <Card>
        <PriceLines {...price.table} size="lg" />
      </Card>
      {price.isFoldable && (
        <Button size="sm" className="-mt-2" onClick={price.toggleLines}>
          {price.toggleLabel}
        </Button>
      )}
      <div className="text-muted space-y-2.5">
        <Fact icon={IconBuildingBank}>{confirmation.payeeNote}</Fact>
        <Fact icon={IconLockOpen}>{confirmation.contactNote}</Fact>
        <Fact icon={IconClock}>{confirmation.expiryNote}</Fact>
      </div>
      <div className="rounded-control bg-background sticky bottom-20 flex flex-col gap-3 md:bottom-4">
        {notice && (
          <Notice
            tone="danger"
            icon={IconAlertTriangle}
            action={
              notice.canAddPlace && (
                <Button size="sm" isPending={addPlace.isPending} onClick={() => addPlace.mutate()}>
                  {PAYMENT_LABELS.addPlace}
                </Button>
              )
            }
          >
            <p className="font-semibold">{notice.title}</p>
            {notice.description && <p>{notice.description}</p>}
          </Notice>
        )}
        <Button
          variant="primary"
          size="lg"
          icon={IconCreditCard}
          disabled={!confirmation.canPay}
          isPending={pay.isPending}
          onClick={() => pay.mutate()}
        >
          {confirmation.payLabel}
        </Button>
      </div>
    </div>
  );
}
