import { IconPencil } from "@tabler/icons-react";
import { getRouteApi } from "@tanstack/react-router";

import { ApplicantList } from "@/components/applications/applicant-list";
import { SuggestedCrew } from "@/components/crew/suggested-crew";
import { HistorySection } from "@/components/history/history-section";
import { ShootLink } from "@/components/shoots/shoot-link";
import { BackLink } from "@/components/ui/back-link";
import { ButtonLink } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { Tabs } from "@/components/ui/tabs";
import type { Job } from "@dailies/api/types.gen";
import type { CrewFilters } from "@dailies/client/crew/filters";
import { findJobStatusNote } from "@dailies/client/jobs/details";
import { useHoldPrompt } from "@dailies/client/jobs/hold-prompt";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { getJobTabs, type JobTab } from "@dailies/client/jobs/tabs";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { useToday } from "@dailies/client/time/hooks";
import { getDepartmentName } from "@dailies/rules/roles";

import { JobAbout } from "./job-about";
import { JobActions } from "./job-actions";
import { JobFacts } from "./job-facts";
import { JobPencils } from "./job-pencils";
import { OpenJobPencils } from "./open-job-pencils";

const route = getRouteApi("/_app/jobs/$id/");

function JobStatusNotice({ job }: { job: Job }) {
  const note = findJobStatusNote(job, useToday());
  if (note === null) return null;
  const action = job.status === "draft" && (
    <ButtonLink to="/jobs/$id/edit" params={{ id: job.id }} variant="primary" size="sm">
      {JOB_LABELS.reviewDraft}
    </ButtonLink>
  );
  return (
    <Notice action={action} className="mb-6">
      {note}
    </Notice>
  );
}

/** Stands in for the column of open pencils, which a narrow page omits. */
function HoldNotice({ jobId }: { jobId: string }) {
  const prompt = useHoldPrompt(jobId);
  if (!prompt) return null;
  const action = (
    <ButtonLink to={prompt.path} variant="primary" size="sm">
      {prompt.label}
    </ButtonLink>
  );
  return (
    <Notice tone="primary" icon={IconPencil} action={action} className="mb-3.5 xl:hidden">
      {prompt.text}
    </Notice>
  );
}

export function ProductionJob({ job }: { job: Job }) {
  const navigate = route.useNavigate();
  const { tab: requestedTab, filters } = route.useLoaderDeps();
  const { tabs, tab } = getJobTabs(job, requestedTab, useToday());

  function updateSearch(nextTab: JobTab, nextFilters: CrewFilters): void {
    void navigate({ search: { tab: nextTab, ...nextFilters }, replace: true, resetScroll: false });
  }

  return (
    <>
      <PageHeader
        title={job.title}
        eyebrow={
          <>
            {job.shootId && job.shootName ? (
              <ShootLink id={job.shootId} name={job.shootName} />
            ) : (
              <BackLink to="/home">{SCREEN_TITLES.jobs}</BackLink>
            )}{" "}
            / {getDepartmentName(job.department)}
          </>
        }
        actions={<JobActions job={job} />}
      >
        <JobFacts job={job} />
      </PageHeader>
      <JobStatusNotice job={job} />
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[minmax(0,1fr)_20rem]">
        <div className="-mt-3">
          <Tabs
            aria-label={JOB_LABELS.tabs}
            tabs={tabs}
            value={tab}
            onValueChange={(nextTab) => updateSearch(nextTab, filters)}
          >
            {tab !== "pencils" && <HoldNotice jobId={job.id} />}
            {tab === "suggested" && (
              <SuggestedCrew
                job={job}
                filters={filters}
                onChange={(nextFilters) => updateSearch(tab, nextFilters)}
              />
            )}
            {tab === "applicants" && <ApplicantList job={job} />}
            {tab === "pencils" && <JobPencils job={job} />}
          </Tabs>
        </div>
        <div className="flex flex-col gap-3">
          {tab !== "pencils" && (
            <section aria-label={PENCIL_LABELS.openPencils} className="empty:hidden max-xl:hidden">
              <OpenJobPencils jobId={job.id} />
            </section>
          )}
          <JobAbout job={job} />
          {job.history?.length ? (
            <div className="mt-3">
              <HistorySection events={job.history} />
            </div>
          ) : null}
        </div>
      </div>
    </>
  );
}
