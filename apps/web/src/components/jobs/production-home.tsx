import { IconMovie } from "@tabler/icons-react";

import { ReviewPrompt } from "@/components/reviews/review-prompt";
import { NewShootLink } from "@/components/shoots/new-shoot-link";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { Tabs } from "@/components/ui/tabs";
import { useAccount } from "@dailies/client/accounts/queries";
import { formatJobCounts, getJobStatusTag } from "@dailies/client/jobs/labels";
import { JOB_STATUS_FILTERS, useProductionJobs } from "@dailies/client/jobs/lists";

import { JobRow } from "./job-row";
import { PostJobLink } from "./post-job-link";

export function ProductionHome() {
  const { company } = useAccount();
  const { status, setStatus, list, emptyText } = useProductionJobs();
  return (
    <>
      <PageHeader
        title="Jobs"
        eyebrow={company?.name}
        actions={
          <>
            <NewShootLink />
            {list.items.length > 0 && <PostJobLink />}
          </>
        }
      />
      <ReviewPrompt className="mb-4" />
      <Tabs aria-label="Status" tabs={JOB_STATUS_FILTERS} value={status} onValueChange={setStatus}>
        <PagedList
          list={list}
          empty={<EmptyState icon={IconMovie} action={<PostJobLink />} {...emptyText} />}
        >
          {(jobs) => (
            <CardList aria-label="Jobs">
              {jobs.map((job) => (
                <JobRow key={job.id} job={job} tag={getJobStatusTag(job.status)}>
                  {formatJobCounts(job)}
                </JobRow>
              ))}
            </CardList>
          )}
        </PagedList>
      </Tabs>
    </>
  );
}
