import { ReasonDialog } from "@/components/cancellations/reason-dialog";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { PriceLines } from "@/components/ui/price-lines";
import { StatusTag } from "@/components/ui/status-tag";
import type { StaffBookingDetail } from "@dailies/api/types.gen";
import { getBookingTag } from "@dailies/client/bookings/tag";
import { hasOpenCancellation } from "@dailies/client/cancellations/summary";
import { buildCostTable } from "@dailies/client/payments/price-lines";
import { useIsParty } from "@dailies/client/pencils/parties";
import { useDeclineAction, useRefundAction } from "@dailies/client/refunds/actions";
import { useToday } from "@dailies/client/time/hooks";
import { describeConflictOfInterest } from "@dailies/rules/staff";

export function RefundPanel({ booking }: { booking: StaffBookingDetail }) {
  const { id, status, pencil, refund } = booking;
  const tag = getBookingTag(booking, useToday());
  const refundAction = useRefundAction(booking);
  const declineAction = useDeclineAction(id);
  const isRequested = hasOpenCancellation(booking);
  const isParty = useIsParty(pencil);
  const isRefundable = status === "paid" && refund === null;
  return (
    <Card className="flex flex-col gap-4">
      <StatusTag tone={tag.tone} className="self-start">
        {tag.label}
      </StatusTag>
      <PriceLines {...buildCostTable({ ...pencil, price: booking })} />
      {isRefundable && isParty && <Notice>{describeConflictOfInterest("booking")}</Notice>}
      {isRefundable && !isParty && (
        <div className="flex flex-wrap gap-2 *:grow">
          {isRequested && <ReasonDialog action={declineAction} />}
          <ReasonDialog action={refundAction} variant={isRequested ? "primary" : "danger"} />
        </div>
      )}
    </Card>
  );
}
