import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import type { Job } from "@dailies/api/types.gen";
import { APPLICATION_LABELS, WITHDRAW_CONFIRMATION } from "@dailies/client/applications/labels";
import { useWithdrawApplication } from "@dailies/client/applications/mutations";
import { useCrewJob } from "@dailies/client/jobs/crew-job";

import { ApplicationNote } from "./application-note";
import { ApplyForm } from "./apply-form";

function WithdrawButton({ applicationId }: { applicationId: string }) {
  const withdraw = useWithdrawApplication(applicationId);
  return (
    <ConfirmDialog
      trigger={<Button>{APPLICATION_LABELS.withdraw}</Button>}
      onConfirm={withdraw.mutateAsync}
      {...WITHDRAW_CONFIRMATION}
    />
  );
}

export function ApplicationPanel({ job }: { job: Job }) {
  const { notice, withdrawableId } = useCrewJob(job);
  const { application } = job;
  return (
    <CardSection title={application || notice === null ? "Your application" : "Status"}>
      {notice === null ? <ApplyForm job={job} /> : <p>{notice}</p>}
      {application?.note && <ApplicationNote note={application.note} />}
      {withdrawableId && <WithdrawButton applicationId={withdrawableId} />}
    </CardSection>
  );
}
