import { Card } from "@/components/ui/card";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useRequestAction } from "@dailies/client/cancellations/forms";
import { CANCELLATION_PROMPT } from "@dailies/client/cancellations/labels";
import { canRequestCancellation } from "@dailies/client/cancellations/summary";

import { ReasonDialog } from "./reason-dialog";

export function CancellationPrompt({ booking }: { booking: BookingDetail }) {
  const action = useRequestAction(booking);
  if (!canRequestCancellation(booking)) return null;
  return (
    <Card className="flex flex-wrap items-center gap-3">
      <p className="text-muted grow basis-56">{CANCELLATION_PROMPT}</p>
      <ReasonDialog action={action} />
    </Card>
  );
}
