import { ApplicationNote } from "@/components/applications/application-note";
import { ApplyForm } from "@/components/applications/apply-form";
import { WithdrawButton } from "@/components/applications/withdraw-button";
import { CrewPencilCard } from "@/components/pencils/crew-pencil-card";
import { SafetyActions } from "@/components/reports/safety-actions";
import { CompanyRating } from "@/components/reviews/company-rating";
import { MessageProductionButton } from "@/components/threads/message-button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import type { Job } from "@dailies/api/types.gen";
import { useCrewJob } from "@dailies/client/jobs/crew-job";

import { JobAbout } from "./job-about";
import { JobFacts } from "./job-facts";

export function CrewJob({ job }: { job: Job }) {
  const { pencils, notice, withdrawableId } = useCrewJob(job);
  const pencilCards = pencils.map((pencil) => <CrewPencilCard key={pencil.id} pencil={pencil} />);
  const { application } = job;

  if (notice === null) {
    return (
      <ApplyForm job={job}>
        <JobFacts job={job} />
        {pencilCards}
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
        {withdrawableId !== null && <WithdrawButton applicationId={withdrawableId} />}
      </Card>
      {pencilCards}
      <MessageProductionButton job={job} />
      <JobAbout job={job} />
      <CompanyRating company={job.company} />
      <SafetyActions counterpart={job.company} jobId={job.id} />
    </Screen>
  );
}
