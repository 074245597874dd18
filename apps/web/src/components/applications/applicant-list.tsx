import { IconUsers } from "@tabler/icons-react";

import { CrewRow } from "@/components/crew/crew-row";
import { CrewTable, JOB_DATE_COLUMN_LIMIT } from "@/components/crew/crew-table";
import { SuggestedCrewLink } from "@/components/jobs/suggested-crew-link";
import { MessageButton } from "@/components/threads/message-button";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { StatusTag } from "@/components/ui/status-tag";
import type { Applicant, Job, Pencil } from "@dailies/api/types.gen";
import { groupApplicants } from "@dailies/client/applications/groups";
import {
  APPLICATION_LABELS,
  getApplicantLabels,
  getDeclineConfirmation,
  NO_APPLICANTS,
} from "@dailies/client/applications/labels";
import { useDeclineApplication } from "@dailies/client/applications/mutations";
import { isApplicationPending } from "@dailies/client/applications/pending";
import { getApplicantsQuery } from "@dailies/client/applications/queries";
import { getApplicationTag } from "@dailies/client/applications/tags";
import { useClient } from "@dailies/client/context";
import { listJobDates } from "@dailies/client/jobs/labels";
import { usePagedList } from "@dailies/client/paging";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { useOpenJobPencils } from "@dailies/client/pencils/open-pencils";
import { useToday } from "@dailies/client/time/hooks";

import { ApplicationNote } from "./application-note";

interface ApplicantRowProps {
  applicant: Applicant;
  job: Job;
  /** The applicant's open pencil on `job`. */
  pencil?: Pencil;
}

function ApplicantRow({ applicant: { id, crew, note, status }, job, pencil }: ApplicantRowProps) {
  const decline = useDeclineApplication(id);
  const tag = getApplicationTag(status);
  const canPencil = canOfferPencil(job, useToday());
  const isAnswerable = isApplicationPending(job, { status });
  return (
    <CrewRow
      crew={crew}
      jobId={job.id}
      coveringPencil={pencil}
      canPencil={isAnswerable && canPencil}
    >
      {note && <ApplicationNote note={note} />}
      <div className="flex flex-wrap items-center not-first:mt-2 sm:gap-x-3">
        <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
        <MessageButton
          jobId={job.id}
          crewUserId={crew.userId}
          variant="ghost"
          size="sm"
          aria-label={getApplicantLabels(crew.displayName).message}
          className="ml-auto"
        />
        {isAnswerable && (
          <ConfirmDialog
            trigger={
              <Button
                variant="ghost"
                size="sm"
                aria-label={getApplicantLabels(crew.displayName).decline}
                className="sm:w-26"
              >
                {APPLICATION_LABELS.decline}
              </Button>
            }
            onConfirm={decline.mutateAsync}
            {...getDeclineConfirmation(crew.displayName)}
          />
        )}
      </div>
    </CrewRow>
  );
}

interface ApplicantTableProps {
  label: string;
  caption: string;
  applicants: Applicant[];
  job: Job;
}

function ApplicantTable({ applicants, job, ...text }: ApplicantTableProps) {
  const pencils = useOpenJobPencils(job.id).items;
  const hasActions = canOfferPencil(job, useToday()) || pencils.length > 0;
  if (applicants.length === 0) return null;
  return (
    <CrewTable
      {...text}
      dates={listJobDates(job)}
      dateColumnLimit={JOB_DATE_COLUMN_LIMIT}
      hasActions={hasActions}
    >
      {applicants.map((applicant) => (
        <ApplicantRow
          key={applicant.id}
          applicant={applicant}
          job={job}
          pencil={pencils.find((pencil) => pencil.crewUserId === applicant.crew.userId)}
        />
      ))}
    </CrewTable>
  );
}

export function ApplicantList({ job }: { job: Job }) {
  const list = usePagedList(getApplicantsQuery(useClient(), job.id));
  const { active, closed } = groupApplicants(list.items);
  return (
    <PagedList
      list={list}
      empty={
        <EmptyState icon={IconUsers} action={<SuggestedCrewLink job={job} />} {...NO_APPLICANTS} />
      }
    >
      {() => (
        <div className="flex flex-col gap-6">
          <ApplicantTable label="Applicants" caption="Newest first" applicants={active} job={job} />
          <ApplicantTable
            label={APPLICATION_LABELS.closed}
            caption={APPLICATION_LABELS.closed}
            applicants={closed}
            job={job}
          />
        </div>
      )}
    </PagedList>
  );
}
