import type { ReactNode } from "react";

import { StepButton } from "@/components/negotiations/step-button";
import { OutsidePencilWarning } from "@/components/outside-pencils/outside-pencil-warning";
import { Button, ButtonLink } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Pencil } from "@dailies/api/types.gen";
import { getActionLabels, isPencilActive, usePrimaryAction } from "@dailies/client/pencils/actions";
import { useAcceptPencil, useEndPencil } from "@dailies/client/pencils/mutations";

function EndPencilButton({ pencil }: { pencil: Pencil }) {
  const { label, confirmation, mutation } = useEndPencil(pencil);
  return (
    <ConfirmDialog
      trigger={<Button className="grow">{label}</Button>}
      {...confirmation}
      onConfirm={mutation.mutateAsync}
    />
  );
}

export function PencilActions({ pencil, children }: { pencil: Pencil; children?: ReactNode }) {
  const action = usePrimaryAction(pencil);
  const labels = getActionLabels(pencil);
  const accept = useAcceptPencil(pencil);
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      <OutsidePencilWarning pencil={pencil} />
      {children}
      {isPencilActive(pencil) && <EndPencilButton pencil={pencil} />}
      {action === "accept" && (
        <Button
          variant="primary"
          className="grow-3"
          isPending={accept.isPending}
          onClick={() => accept.mutate()}
        >
          {labels.accept}
        </Button>
      )}
      {action === "pay" && (
        <ButtonLink
          variant="primary"
          className="grow-3"
          to="/pencils/$id/pay"
          params={{ id: pencil.id }}
        >
          {labels.pay}
        </ButtonLink>
      )}
      {action === "viewBooking" && pencil.bookingId && (
        <ButtonLink className="grow" to="/bookings/$id" params={{ id: pencil.bookingId }}>
          {labels.viewBooking}
        </ButtonLink>
      )}
      {action === "viewReplacement" && pencil.replacedById && (
        <ButtonLink className="grow" to="/pencils/$id" params={{ id: pencil.replacedById }}>
          {labels.viewReplacement}
        </ButtonLink>
      )}
      {action === "reoffer" && (
        <StepButton pencil={pencil} step="reoffer" variant="secondary" label={labels.reoffer} />
      )}
      {action === "offerAgain" && (
        <ButtonLink
          className="grow"
          to="/crew/$userId"
          params={{ userId: pencil.crewUserId }}
          search={{ jobId: pencil.jobId }}
        >
          {labels.offerAgain}
        </ButtonLink>
      )}
    </div>
  );
}
