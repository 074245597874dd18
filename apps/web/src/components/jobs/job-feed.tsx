import { IconMovie } from "@tabler/icons-react";

import { Button, ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { Rating } from "@/components/ui/rating";
import { SectionLabel } from "@/components/ui/section-label";
import { Tabs } from "@/components/ui/tabs";
import { CREW_JOB_LABELS, CREW_JOB_VIEWS, useCrewJobs } from "@dailies/client/jobs/crew-jobs";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { JobRow } from "./job-row";

export function JobFeed({ travelRadiusMiles }: { travelRadiusMiles: number }) {
  const { view, setView, list, heading, getTag, emptyText } = useCrewJobs(travelRadiusMiles);
  const emptyAction =
    view === "matching" ? (
      <ButtonLink to="/profile/edit" hash="travel">
        {CREW_JOB_LABELS.changeRadius}
      </ButtonLink>
    ) : (
      <Button onClick={() => setView("matching")}>{CREW_JOB_LABELS.seeMatching}</Button>
    );
  return (
    <section aria-label={SCREEN_TITLES.jobs} className="min-w-0">
      <SectionLabel>{heading}</SectionLabel>
      <Tabs
        aria-label={CREW_JOB_LABELS.views}
        tabs={CREW_JOB_VIEWS}
        value={view}
        onValueChange={setView}
      >
        <PagedList
          list={list}
          empty={<EmptyState icon={IconMovie} action={emptyAction} {...emptyText} />}
        >
          {(jobs) => (
            <CardList>
              {jobs.map((job) => (
                <JobRow key={job.id} job={job} tag={getTag(job)}>
                  <span className="inline-block max-w-36 truncate align-bottom not-last:mr-2">
                    {job.company.name}
                  </span>
                  {job.company.ratingCount > 0 && (
                    <Rating average={job.company.ratingAvg} count={job.company.ratingCount} />
                  )}
                </JobRow>
              ))}
            </CardList>
          )}
        </PagedList>
      </Tabs>
    </section>
  );
}
