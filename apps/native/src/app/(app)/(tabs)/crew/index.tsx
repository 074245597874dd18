import IconUsers from "@tabler/icons-react-native/IconUsers";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { CrewResults } from "@/components/crew/crew-results";
import { CrewSearchControls } from "@/components/crew/crew-search-controls";
import { PostJobButton } from "@/components/jobs/post-job-button";
import { EmptyState } from "@/components/ui/empty-state";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { type CrewSearchFilters, updateFilters } from "@dailies/client/crew/filters";
import { NO_CREW } from "@dailies/client/crew/labels";
import { useCrewSearch } from "@dailies/client/crew/search";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function CrewSearchScreen() {
  // The crew list links here with its filter set. The tab stays mounted, so the parameter holds it.
  const { isInCrewList } = useLocalSearchParams<{ isInCrewList?: string }>();
  const [otherFilters, setOtherFilters] = useState<CrewSearchFilters>({});
  const filters = updateFilters(otherFilters, { isInCrewList: isInCrewList === "true" });
  const { list, postcodeError } = useCrewSearch(filters);

  function setFilters(nextFilters: CrewSearchFilters): void {
    setOtherFilters(nextFilters);
    router.setParams({ isInCrewList: nextFilters.isInCrewList ? "true" : undefined });
  }
  return (
    <CrewResults
      eyebrow={COMMON_LABELS.search}
      title={SCREEN_TITLES.findCrew}
      list={list}
      filters={filters}
      onChange={setFilters}
      empty={<EmptyState icon={IconUsers} action={<PostJobButton />} {...NO_CREW} />}
    >
      <CrewSearchControls postcodeError={postcodeError} filters={filters} onChange={setFilters} />
    </CrewResults>
  );
}
