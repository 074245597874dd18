import { IconMessage } from "@tabler/icons-react";
import { useNavigate } from "@tanstack/react-router";

import { OfferJobChooser } from "@/components/pencils/offer-job-chooser";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import type { Job } from "@dailies/api/types.gen";
import { useCrewThreadInput } from "@dailies/client/threads/crew-thread";
import { useOpenThread } from "@dailies/client/threads/mutations";

interface MessageButtonProps extends ButtonProps {
  crewUserId: string;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
}

export function MessageButton({ crewUserId, jobId, ...buttonProps }: MessageButtonProps) {
  const navigate = useNavigate();
  const openThread = useOpenThread((id) => navigate({ to: "/threads/$id", params: { id } }));
  const openForJob = (id: string) => openThread.mutate({ jobId: id, crewUserId });
  const button = (
    <Button
      icon={IconMessage}
      isPending={openThread.isPending}
      onClick={jobId ? () => openForJob(jobId) : undefined}
      {...buttonProps}
    >
      Message
    </Button>
  );
  if (jobId) return button;
  return (
    <Dialog title="Choose a job" trigger={button}>
      <OfferJobChooser onChoose={openForJob} />
    </Dialog>
  );
}

export function MessageProductionButton({ job }: { job: Job }) {
  const input = useCrewThreadInput(job);
  return input && <MessageButton {...input} />;
}
