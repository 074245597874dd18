import { IconMovie } from "@tabler/icons-react";

import { JobRow } from "@/components/jobs/job-row";
import { PostJobLink } from "@/components/jobs/post-job-link";
import { ReviewPrompt } from "@/components/reviews/review-prompt";
import { NewShootLink } from "@/components/shoots/new-shoot-link";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { Tabs } from "@/components/ui/tabs";
import { useAccount } from "@dailies/client/accounts/queries";
import { formatJobCounts, getJobStatusTag, JOB_LABELS } from "@dailies/client/jobs/labels";
import { JOB_STATUS_FILTERS, useProductionJobs } from "@dailies/client/jobs/production-jobs";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { useToday } from "@dailies/client/time/hooks";

import { UrgentHoldPrompt } from "./urgent-hold-prompt";

export function ProductionHome() {
  const { company } = useAccount();
  const { status, setStatus, list, emptyText } = useProductionJobs();
  const today = useToday();
  return (
    <>
      <PageHeader
        title={SCREEN_TITLES.jobs}
        eyebrow={company?.name}
        actions={
          <>
            <NewShootLink />
            {list.items.length > 0 && <PostJobLink />}
          </>
        }
      />
      <UrgentHoldPrompt />
      <ReviewPrompt className="mb-4" />
      <Tabs
        aria-label={JOB_LABELS.statusFilter}
        tabs={JOB_STATUS_FILTERS}
        value={status}
        onValueChange={setStatus}
      >
        <PagedList
          list={list}
          skeleton={<ListSkeleton hasAvatar={false} />}
          empty={<EmptyState icon={IconMovie} action={<PostJobLink />} {...emptyText} />}
        >
          {(jobs) => (
            <CardList aria-label={SCREEN_TITLES.jobs}>
              {jobs.map((job) => (
                <JobRow key={job.id} job={job} tag={getJobStatusTag(job, today)}>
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
