import { ApplicationPanel } from "@/components/applications/application-panel";
import { CrewPencilCard } from "@/components/pencils/crew-pencil-card";
import { SafetyActions } from "@/components/reports/safety-actions";
import { CompanyRating } from "@/components/reviews/company-rating";
import { MessageProductionButton } from "@/components/threads/message-button";
import { PageHeader } from "@/components/ui/page-header";
import type { Job } from "@dailies/api/types.gen";
import { useCrewJob } from "@dailies/client/jobs/crew-job";

import { JobAbout } from "./job-about";
import { JobFacts } from "./job-facts";

export function CrewJob({ job }: { job: Job }) {
  const { pencils } = useCrewJob(job);

  return (
    <>
      <PageHeader
        title={job.title}
        eyebrow={job.company.name}
        actions={<MessageProductionButton job={job} />}
      >
        <JobFacts job={job} />
      </PageHeader>
      <div className="grid grid-cols-1 items-start gap-6 md:grid-cols-[minmax(0,1fr)_23rem]">
        <JobAbout job={job} />
        <div className="flex flex-col gap-3">
          {pencils.map((pencil) => (
            <CrewPencilCard key={pencil.id} pencil={pencil} />
          ))}
          <ApplicationPanel job={job} />
          <CompanyRating company={job.company} />
          <SafetyActions counterpart={job.company} jobId={job.id} />
        </div>
      </div>
    </>
  );
}
