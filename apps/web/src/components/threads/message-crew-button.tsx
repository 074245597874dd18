import { IconMessage } from "@tabler/icons-react";

import { OfferJobChooser } from "@/components/pencils/offer-job-chooser";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { THREAD_LABELS } from "@dailies/client/threads/labels";

import { MessageButton, type MessageButtonProps, useOpenThreadPage } from "./message-button";

interface MessageCrewButtonProps extends Omit<MessageButtonProps, "jobId"> {
  crewGrade: string;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
}

/** Separate from `MessageButton`, which keeps the dialog out of the home page's bundle. */
export function MessageCrewButton({
  crewUserId,
  crewGrade,
  jobId,
  ...buttonProps
}: MessageCrewButtonProps) {
  const openThread = useOpenThreadPage();
  if (jobId) return <MessageButton crewUserId={crewUserId} jobId={jobId} {...buttonProps} />;
  return (
    <Dialog
      title="Choose a job"
      trigger={
        <Button icon={IconMessage} isPending={openThread.isPending} {...buttonProps}>
          {THREAD_LABELS.open}
        </Button>
      }
    >
      <OfferJobChooser
        crewGrade={crewGrade}
        onChoose={(chosenJobId) => openThread.mutate({ jobId: chosenJobId, crewUserId })}
      />
    </Dialog>
  );
}
