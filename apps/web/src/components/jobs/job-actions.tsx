import { Button, ButtonLink } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Dialog, DialogActions } from "@/components/ui/dialog";
import type { Job } from "@dailies/api/types.gen";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { CANCEL_JOB_BLOCKED, CANCEL_JOB_CONFIRMATION } from "@dailies/client/jobs/details";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { useCancelJob } from "@dailies/client/jobs/mutations";

function CancelJobButton({ job }: { job: Job }) {
  const cancelJob = useCancelJob(job.id);
  const trigger = <Button size="sm">{JOB_LABELS.cancel}</Button>;
  if (job.hasUpcomingBooking) {
    return (
      <Dialog trigger={trigger} className="sm:max-w-md" {...CANCEL_JOB_BLOCKED}>
        <DialogActions cancelLabel={COMMON_LABELS.close}>
          <ButtonLink to="/bookings" variant="primary">
            {BOOKING_LABELS.viewAll}
          </ButtonLink>
        </DialogActions>
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      trigger={trigger}
      onConfirm={cancelJob.mutateAsync}
      {...CANCEL_JOB_CONFIRMATION}
    />
  );
}

export function JobActions({ job }: { job: Job }) {
  return (
    <>
      <ButtonLink to="/jobs/new" search={{ templateId: job.id }} size="sm">
        {JOB_LABELS.duplicate}
      </ButtonLink>
      {job.status !== "cancelled" && (
        <>
          <CancelJobButton job={job} />
          <ButtonLink to="/jobs/$id/edit" params={{ id: job.id }} size="sm">
            {JOB_LABELS.edit}
          </ButtonLink>
        </>
      )}
    </>
  );
}
