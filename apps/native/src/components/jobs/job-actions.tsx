import IconDots from "@tabler/icons-react-native/IconDots";
import IconInfoCircle from "@tabler/icons-react-native/IconInfoCircle";
import { type Href, router } from "expo-router";
import { useState } from "react";

import { HistorySection } from "@/components/history/history-section";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { IconButton } from "@/components/ui/icon-button";
import { Note } from "@/components/ui/note";
import { Sheet } from "@/components/ui/sheet";
import type { Job } from "@dailies/api/types.gen";
import { CANCEL_JOB_BLOCKED, CANCEL_JOB_CONFIRMATION } from "@dailies/client/jobs/details";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useCancelJob } from "@dailies/client/jobs/mutations";

import { JobAbout } from "./job-about";

export function JobActions({ job }: { job: Job }) {
  const [isOpen, setIsOpen] = useState(false);
  const cancelJob = useCancelJob(job.id);

  function openScreen(href: Href): void {
    setIsOpen(false);
    router.navigate(href);
  }

  function handleCancel(): void {
    // The sheet would cover the toast of a refusal.
    setIsOpen(false);
    cancelJob.mutate();
  }

  const buttons = job.status !== "cancelled" && (
    <>
      <Button label={JOB_LABELS.edit} onPress={() => openScreen(`/jobs/${job.id}/edit`)} />
      <Button
        label={JOB_LABELS.duplicate}
        variant="secondary"
        onPress={() => openScreen(`/jobs/new?templateId=${job.id}`)}
      />
      {job.hasUpcomingBooking && (
        <Note icon={IconInfoCircle}>{CANCEL_JOB_BLOCKED.description}</Note>
      )}
      {!job.hasUpcomingBooking && (
        <ConfirmButton
          label={JOB_LABELS.cancel}
          variant="danger"
          confirmation={CANCEL_JOB_CONFIRMATION}
          isPending={cancelJob.isPending}
          onConfirm={handleCancel}
        />
      )}
    </>
  );

  return (
    <>
      <IconButton
        label="Manage job"
        icon={IconDots}
        color="foreground"
        className="bg-raised rounded-control"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Manage job" isOpen={isOpen} onClose={() => setIsOpen(false)} footer={buttons}>
        <JobAbout job={job} />
        {job.history?.length ? <HistorySection events={job.history} /> : null}
      </Sheet>
    </>
  );
}
