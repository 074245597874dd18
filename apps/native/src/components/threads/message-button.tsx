import IconMessage from "@tabler/icons-react-native/IconMessage";
import { router } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import type { Job } from "@dailies/api/types.gen";
import { useCrewThreadInput } from "@dailies/client/threads/crew-thread";
import { THREAD_LABELS } from "@dailies/client/threads/labels";
import { useOpenThread } from "@dailies/client/threads/mutations";

interface MessageButtonProps extends Omit<ButtonProps, "label" | "onPress"> {
  crewUserId: string;
  /** Without it, the user first chooses one of their open jobs. */
  jobId?: string;
  /** Orders the choice of jobs. */
  crewGrade?: string;
}

export function MessageButton({ crewUserId, jobId, crewGrade, ...button }: MessageButtonProps) {
  const openThread = useOpenThread((id) => router.navigate(`/threads/${id}`));

  function handlePress(): void {
    if (jobId) openThread.mutate({ jobId, crewUserId });
    else router.navigate({ pathname: "/threads/new", params: { crewUserId, grade: crewGrade } });
  }

  return (
    <Button
      label={THREAD_LABELS.open}
      variant="secondary"
      icon={IconMessage}
      isPending={openThread.isPending}
      onPress={handlePress}
      {...button}
    />
  );
}

export function MessageProductionButton({ job }: { job: Job }) {
  const input = useCrewThreadInput(job);
  return input && <MessageButton {...input} />;
}
