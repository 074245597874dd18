import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PriceLines } from "@/components/ui/price-lines";
import { StatusTag } from "@/components/ui/status-tag";
import type { Booking } from "@dailies/api/types.gen";
import { useBookingPriceTable } from "@dailies/client/bookings/price";
import { useBookingSummary } from "@dailies/client/bookings/summary";
import { getBookingTag } from "@dailies/client/bookings/tag";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useToday } from "@dailies/client/time/hooks";

export function BookingSummary({ booking }: { booking: Booking }) {
  const { title, description } = useBookingSummary(booking);
  const tag = getBookingTag(booking, useToday());
  const priceTable = useBookingPriceTable(booking);
  return (
    <Card className="flex flex-col gap-4">
      <div aria-live="polite">
        <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
        <h2 className="font-display mt-2.5 text-xl">{title}</h2>
        <p className="text-muted mt-1">{description}</p>
      </div>
      {booking.paidAt === null ? (
        <ButtonLink to="/pencils/$id" params={{ id: booking.pencilId }}>
          {PENCIL_LABELS.view}
        </ButtonLink>
      ) : (
        <PriceLines {...priceTable} className="border-t pt-4" />
      )}
    </Card>
  );
}
