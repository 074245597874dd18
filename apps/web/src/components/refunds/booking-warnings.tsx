import { IconAlertTriangle } from "@tabler/icons-react";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Notice } from "@/components/ui/notice";
import type { StaffBookingDetail } from "@dailies/api/types.gen";
import { useDismissRefusal } from "@dailies/client/refunds/actions";
import { listBookingWarnings } from "@dailies/client/refunds/labels";

export function BookingWarnings({ booking }: { booking: StaffBookingDetail }) {
  const dismissal = useDismissRefusal(booking.id);
  const dismissAction = (
    <ConfirmDialog
      trigger={<Button size="sm">Dismiss</Button>}
      title="Dismiss this refusal?"
      description="The booking stays paid and is no longer listed as a refused refund. You can still try the refund again."
      confirmLabel="Dismiss"
      onConfirm={() => dismissal.mutateAsync()}
    />
  );
  return listBookingWarnings(booking).map(({ flag, text }) => (
    <Notice
      key={flag}
      tone="danger"
      icon={IconAlertTriangle}
      action={flag === "refund_refused" && dismissAction}
      className="mb-5"
    >
      {text}
    </Notice>
  ));
}
