import { IconChevronRight, IconMovie, IconPlus } from "@tabler/icons-react";

import { PostJobLink } from "@/components/jobs/post-job-link";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { useClient } from "@dailies/client/context";
import { describeJob, JOB_LABELS } from "@dailies/client/jobs/labels";
import { getJobsQuery } from "@dailies/client/jobs/queries";
import { usePagedList } from "@dailies/client/paging";
import { CHOOSE_JOB_TEXT, NO_OPEN_JOBS } from "@dailies/client/pencils/offer-context";
import { useToday } from "@dailies/client/time/hooks";

export function OfferJobChooser({ onChoose }: { onChoose: (jobId: string) => void }) {
  const list = usePagedList(getJobsQuery(useClient(), "open"));
  const today = useToday();
  return (
    <PagedList
      list={list}
      empty={<EmptyState icon={IconMovie} action={<PostJobLink />} {...NO_OPEN_JOBS} />}
    >
      {(jobs) => (
        <>
          <p className="text-muted -mt-3.5">{CHOOSE_JOB_TEXT}</p>
          <CardList>
            {jobs.map((job) => (
              <li key={job.id}>
                <button
                  type="button"
                  onClick={() => onChoose(job.id)}
                  className="hover:bg-raised flex w-full items-center gap-3 px-4 py-3 text-left"
                >
                  <span className="min-w-0 flex-1">
                    <span className="block font-semibold">{job.title}</span>
                    <span className="text-muted text-[0.8125rem]">{describeJob(job, today)}</span>
                  </span>
                  <IconChevronRight aria-hidden className="text-muted size-4" />
                </button>
              </li>
            ))}
          </CardList>
          <ButtonLink to="/jobs/new" icon={IconPlus}>
            {JOB_LABELS.post}
          </ButtonLink>
        </>
      )}
    </PagedList>
  );
}
