import { IconPencil } from "@tabler/icons-react";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { toast } from "sonner";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { ErrorState } from "@/components/ui/error-state";
import { FormSkeleton } from "@/components/ui/skeleton";
import type { CrewSummary } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { getOfferTitle, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { getOfferContextQuery } from "@dailies/client/pencils/offer-context";

import { OfferForm } from "./offer-form";
import { OfferJobChooser } from "./offer-job-chooser";

interface OfferLoaderProps {
  jobId: string;
  userId: string;
  onSuccess: (message: string) => void;
}

function OfferLoader({ jobId, userId, onSuccess }: OfferLoaderProps) {
  const query = useQuery(getOfferContextQuery(useClient(), jobId, userId));
  if (query.data) return <OfferForm context={query.data} onSuccess={onSuccess} />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <FormSkeleton fieldCount={5} />;
}

interface OfferDialogProps extends Pick<ButtonProps, "variant" | "size" | "className"> {
  crew: CrewSummary;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
  /** Replaces the button's text. */
  label?: string;
  onOffered?: () => void;
}

/** The Pencil button and the dialog that it opens. */
export function OfferDialog({ crew, jobId, label, onOffered, ...buttonProps }: OfferDialogProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedJobId, setSelectedJobId] = useState(jobId);
  const title = getOfferTitle(crew.displayName);

  function handleOpenChange(isNowOpen: boolean): void {
    if (isNowOpen) setSelectedJobId(jobId);
    setIsOpen(isNowOpen);
  }

  function handleSuccess(message: string): void {
    toast.success(message);
    setIsOpen(false);
    onOffered?.();
  }

  return (
    <Dialog
      title={title}
      open={isOpen}
      onOpenChange={handleOpenChange}
      trigger={
        <Button icon={IconPencil} aria-label={label ?? title} {...buttonProps}>
          {label ?? PENCIL_LABELS.pencil}
        </Button>
      }
    >
      {selectedJobId === undefined ? (
        <OfferJobChooser crewGrade={crew.grade} onChoose={setSelectedJobId} />
      ) : (
        <OfferLoader jobId={selectedJobId} userId={crew.userId} onSuccess={handleSuccess} />
      )}
    </Dialog>
  );
}
