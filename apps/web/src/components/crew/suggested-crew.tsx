import { IconUsers } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { Job } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import type { CrewFilterProps } from "@dailies/client/crew/filters";
import { CREW_LABELS, NO_SUGGESTED_CREW } from "@dailies/client/crew/labels";
import { getSuggestedCrewQuery } from "@dailies/client/crew/queries";
import { usePagedList } from "@dailies/client/paging";
import { useOpenJobPencils } from "@dailies/client/pencils/open-pencils";

import { CrewFilterChips } from "./crew-filter-chips";
import { CrewResults } from "./crew-results";

export function SuggestedCrew({ job, ...filterProps }: CrewFilterProps & { job: Job }) {
  const list = usePagedList(getSuggestedCrewQuery(useClient(), job.id, filterProps.filters));
  const pencils = useOpenJobPencils(job.id).items;
  const searchLink = <ButtonLink to="/crew">{CREW_LABELS.searchAll}</ButtonLink>;
  return (
    <>
      <CrewFilterChips department={job.department} {...filterProps} />
      <CrewResults
        list={list}
        pencils={pencils}
        job={job}
        empty={<EmptyState icon={IconUsers} action={searchLink} {...NO_SUGGESTED_CREW} />}
        {...filterProps}
      />
    </>
  );
}
