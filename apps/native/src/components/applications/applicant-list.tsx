import IconUsers from "@tabler/icons-react-native/IconUsers";
import { View } from "react-native";

import { CrewRow } from "@/components/crew/crew-row";
import { SuggestedCrewLink } from "@/components/jobs/suggested-crew-link";
import { OfferButton } from "@/components/pencils/offer-button";
import { MessageButton } from "@/components/threads/message-button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { StatusTag } from "@/components/ui/status-tag";
import type { Applicant, Job } from "@dailies/api/types.gen";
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
import { usePagedList } from "@dailies/client/paging";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { useToday } from "@dailies/client/time/hooks";

import { ApplicationNote } from "./application-note";

function MessageApplicantButton({ applicant: { jobId, crew } }: { applicant: Applicant }) {
  return (
    <MessageButton
      jobId={jobId}
      crewUserId={crew.userId}
      aria-label={getApplicantLabels(crew.displayName).message}
      size="small"
    />
  );
}

function ApplicantActions({ applicant, job }: { applicant: Applicant; job: Job }) {
  const { id, jobId, crew } = applicant;
  const canPencil = canOfferPencil(job, useToday());
  const decline = useDeclineApplication(id);
  return (
    <View className="flex-row flex-wrap gap-2">
      <MessageApplicantButton applicant={applicant} />
      <ConfirmButton
        label={APPLICATION_LABELS.decline}
        aria-label={getApplicantLabels(crew.displayName).decline}
        variant="secondary"
        size="small"
        className="grow"
        confirmation={getDeclineConfirmation(crew.displayName)}
        isPending={decline.isPending}
        onConfirm={decline.mutate}
      />
      {canPencil && (
        <OfferButton crew={crew} jobId={jobId} variant="secondary" size="small" className="grow" />
      )}
    </View>
  );
}

export function ApplicantList({ job, ...screen }: ScreenProps & { job: Job }) {
  const list = usePagedList(getApplicantsQuery(useClient(), job.id));
  const { active, closed } = groupApplicants(list.items);

  function renderApplicant(applicant: Applicant) {
    return (
      <CrewRow crew={applicant.crew} jobId={job.id}>
        {applicant.note ? (
          <ApplicationNote key={applicant.crew.userId} note={applicant.note} />
        ) : null}
        {isApplicationPending(job, applicant) ? (
          <ApplicantActions key={applicant.id} job={job} applicant={applicant} />
        ) : (
          <View className="flex-row items-center justify-between gap-2">
            <View>
              <StatusTag {...getApplicationTag(applicant.status)} />
            </View>
            <MessageApplicantButton key={applicant.id} applicant={applicant} />
          </View>
        )}
      </CrewRow>
    );
  }

  function renderRow(applicant: Applicant) {
    if (applicant !== closed[0]) return renderApplicant(applicant);
    return (
      <View className="pt-2.5">
        <Section title={APPLICATION_LABELS.closed}>{renderApplicant(applicant)}</Section>
      </View>
    );
  }

  return (
    <ListScreen
      {...screen}
      list={{ ...list, items: [...active, ...closed] }}
      getKey={(applicant) => applicant.id}
      renderItem={renderRow}
      skeleton={<SkeletonRows hasAvatar />}
      empty={
        <EmptyState icon={IconUsers} action={<SuggestedCrewLink job={job} />} {...NO_APPLICANTS} />
      }
    />
  );
}
