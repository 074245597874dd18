import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Job } from "@dailies/api/types.gen";
import { findApplicationNotice, WITHDRAW_CONFIRMATION } from "@dailies/client/applications/labels";
import {
  isApplicationPending,
  useWithdrawApplication,
} from "@dailies/client/applications/mutations";
import { useToday } from "@dailies/client/time/hooks";

import { ApplicationNote } from "./application-note";
import { ApplyForm } from "./apply-form";

function WithdrawButton({ applicationId }: { applicationId: string }) {
  const withdraw = useWithdrawApplication(applicationId);
  return (
    <ConfirmDialog
      trigger={<Button>Withdraw application</Button>}
      onConfirm={withdraw.mutateAsync}
      {...WITHDRAW_CONFIRMATION}
    />
  );
}

export function ApplicationPanel({ job }: { job: Job }) {
  const notice = findApplicationNotice(job, useToday());
  const { application } = job;
  return (
    <CardSection title="Your application">
      {notice === null ? <ApplyForm job={job} /> : <p>{notice}</p>}
      {application?.note && <ApplicationNote note={application.note} />}
      {application && isApplicationPending(job, application) && (
        <WithdrawButton applicationId={application.id} />
      )}
    </CardSection>
  );
}
