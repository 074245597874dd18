import { IconMessage } from "@tabler/icons-react";
import { useNavigate } from "@tanstack/react-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { Job } from "@dailies/api/types.gen";
import { useCrewThreadInput } from "@dailies/client/threads/crew-thread";
import { THREAD_LABELS } from "@dailies/client/threads/labels";
import { useOpenThread } from "@dailies/client/threads/mutations";

export interface MessageButtonProps extends ButtonProps {
  crewUserId: string;
  jobId: string;
}

export function useOpenThreadPage() {
  const navigate = useNavigate();
  return useOpenThread((id) => navigate({ to: "/threads/$id", params: { id } }));
}

export function MessageButton({ crewUserId, jobId, ...buttonProps }: MessageButtonProps) {
  const openThread = useOpenThreadPage();
  return (
    <Button
      icon={IconMessage}
      isPending={openThread.isPending}
      onClick={() => openThread.mutate({ jobId, crewUserId })}
      {...buttonProps}
    >
      {THREAD_LABELS.open}
    </Button>
  );
}

export function MessageProductionButton({ job }: { job: Job }) {
  const input = useCrewThreadInput(job);
  return input && <MessageButton {...input} />;
}
