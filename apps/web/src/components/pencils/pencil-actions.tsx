import { lazy, type ReactNode, Suspense } from "react";
import { toast } from "sonner";

import { StepButton } from "@/components/negotiations/step-button";
import { OutsidePencilWarning } from "@/components/outside-pencils/outside-pencil-warning";
import { Button, ButtonLink } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Pencil } from "@dailies/api/types.gen";
import { useIsOnline } from "@dailies/client/http/use-is-online";
import {
  getActionLabels,
  getActionPath,
  isPencilActive,
  usePrimaryAction,
} from "@dailies/client/pencils/actions";
import { useAcceptPencil, useEndPencil } from "@dailies/client/pencils/mutations";

// Loaded on first use, which keeps the offer form out of the crew home's bundle.
const OfferDialog = lazy(async () => ({ default: (await import("./offer-dialog")).OfferDialog }));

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
  const path = action && getActionPath(pencil, action);
  const isOnline = useIsOnline();
  const accept = useAcceptPencil(pencil, toast.success);
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      <OutsidePencilWarning pencil={pencil} />
      {children}
      {isPencilActive(pencil) && <EndPencilButton pencil={pencil} />}
      {action === "accept" && (
        <Button
          variant="primary"
          className="grow-3"
          disabled={!isOnline}
          isPending={accept.isPending}
          onClick={() => accept.mutate()}
        >
          {labels.accept}
        </Button>
      )}
      {action && path && (
        <ButtonLink
          to={path}
          variant={action === "pay" ? "primary" : "secondary"}
          className="grow-3"
        >
          {labels[action]}
        </ButtonLink>
      )}
      {action === "reoffer" && (
        <StepButton pencil={pencil} step="reoffer" variant="secondary" label={labels.reoffer} />
      )}
      {action === "offerAgain" && (
        <Suspense>
          <OfferDialog
            crew={pencil.crew}
            jobId={pencil.jobId}
            label={labels.offerAgain}
            className="grow"
          />
        </Suspense>
      )}
    </div>
  );
}
