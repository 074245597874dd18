import { ApplicationNote } from "@/components/applications/application-note";
import { ApplyForm } from "@/components/applications/apply-form";
import { SafetyActions } from "@/components/reports/safety-actions";
import { CompanyRating } from "@/components/reviews/company-rating";
import { MessageProductionButton } from "@/components/threads/message-button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Job } from "@dailies/api/types.gen";
import { findApplicationNotice, WITHDRAW_CONFIRMATION } from "@dailies/client/applications/labels";
import {
  isApplicationPending,
  useWithdrawApplication,
} from "@dailies/client/applications/mutations";
import { useToday } from "@dailies/client/time/hooks";

import { JobAbout } from "./job-about";
import { JobFacts } from "./job-facts";
import { OpenJobPencils } from "./job-pencils";

function WithdrawButton({ applicationId }: { applicationId: string }) {
  const withdraw = useWithdrawApplication(applicationId);
  return (
    <ConfirmButton
      label="Withdraw application"
      variant="secondary"
      size="small"
      confirmation={WITHDRAW_CONFIRMATION}
      isPending={withdraw.isPending}
      onConfirm={withdraw.mutate}
    />
  );
}

export function CrewJob({ job }: { job: Job }) {
  const notice = findApplicationNotice(job, useToday());
  const { application } = job;

  if (notice === null) {
    return (
      <ApplyForm job={job}>
        <JobFacts job={job} />
        <OpenJobPencils jobId={job.id} />
        <MessageProductionButton job={job} />
        <JobAbout job={job} />
        <CompanyRating company={job.company} />
      </ApplyForm>
    );
  }

  return (
    <Screen eyebrow={job.company.name} title={job.title}>
      <JobFacts job={job} />
      <Card>
        <Text>{notice}</Text>
        {application?.note ? <ApplicationNote note={application.note} /> : null}
        {application && isApplicationPending(job, application) && (
          <WithdrawButton applicationId={application.id} />
        )}
      </Card>
      <OpenJobPencils jobId={job.id} />
      <MessageProductionButton job={job} />
      <JobAbout job={job} />
      <CompanyRating company={job.company} />
      <SafetyActions counterpart={job.company} jobId={job.id} />
    </Screen>
  );
}
