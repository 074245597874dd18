import { Button, ButtonLink } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Job } from "@dailies/api/types.gen";
import { CANCEL_JOB_CONFIRMATION } from "@dailies/client/jobs/details";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useCancelJob } from "@dailies/client/jobs/mutations";

export function JobActions({ job: { id, status } }: { job: Job }) {
  const cancelJob = useCancelJob(id);
  const isCancelled = status === "cancelled";
  return (
    <>
      <ButtonLink
        to="/jobs/new"
        search={{ templateId: id }}
        variant={isCancelled ? "secondary" : "ghost"}
        size="sm"
        className="max-sm:bg-raised"
      >
        {JOB_LABELS.duplicate}
      </ButtonLink>
      {!isCancelled && (
        <>
          <ConfirmDialog
            trigger={
              <Button variant="ghost" size="sm" className="max-sm:bg-raised">
                {JOB_LABELS.cancel}
              </Button>
            }
            onConfirm={cancelJob.mutateAsync}
            {...CANCEL_JOB_CONFIRMATION}
          />
          <ButtonLink to="/jobs/$id/edit" params={{ id }} size="sm">
            {JOB_LABELS.edit}
          </ButtonLink>
        </>
      )}
    </>
  );
}
