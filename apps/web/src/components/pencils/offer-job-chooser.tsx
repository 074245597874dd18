import { IconChevronRight, IconMovie, IconPlus } from "@tabler/icons-react";

import { PostJobLink } from "@/components/jobs/post-job-link";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { JOB_LABELS } from "@dailies/client/jobs/labels";
import { describeJobChoice, useJobChoices } from "@dailies/client/pencils/job-choices";
import { CHOOSE_JOB_TEXT, NO_OPEN_JOBS } from "@dailies/client/pencils/offer-context";
import { useToday } from "@dailies/client/time/hooks";

interface OfferJobChooserProps {
  crewGrade: string;
  onChoose: (jobId: string) => void;
}

export function OfferJobChooser({ crewGrade, onChoose }: OfferJobChooserProps) {
  const list = useJobChoices(crewGrade);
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
                    <span className="text-muted text-[0.8125rem]">
                      {describeJobChoice(job, today)}
                    </span>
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
