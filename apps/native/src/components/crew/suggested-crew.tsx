import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { ScreenProps } from "@/components/ui/screen";
import type { Job } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import type { CrewFilterProps } from "@dailies/client/crew/filters";
import { CREW_LABELS, NO_SUGGESTED_CREW } from "@dailies/client/crew/labels";
import { getSuggestedCrewQuery } from "@dailies/client/crew/queries";
import { usePagedList } from "@dailies/client/paging";
import { useOpenJobPencils } from "@dailies/client/pencils/open-pencils";

import { CrewFilterBar } from "./crew-filter-bar";
import { CrewResults } from "./crew-results";

interface SuggestedCrewProps extends CrewFilterProps, ScreenProps {
  job: Job;
}

export function SuggestedCrew({ children, ...props }: SuggestedCrewProps) {
  const { job, filters, onChange } = props;
  const list = usePagedList(getSuggestedCrewQuery(useClient(), job.id, filters));
  const pencils = useOpenJobPencils(job.id).items;
  const searchButton = (
    <Button
      label={CREW_LABELS.searchAll}
      variant="secondary"
      size="small"
      onPress={() => router.dismissTo("/crew")}
    />
  );
  return (
    <CrewResults
      {...props}
      list={list}
      pencils={pencils}
      empty={<EmptyState icon={IconUsers} action={searchButton} {...NO_SUGGESTED_CREW} />}
    >
      {children}
      <CrewFilterBar department={job.department} filters={filters} onChange={onChange} />
    </CrewResults>
  );
}
