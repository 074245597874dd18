import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useState } from "react";

import { CrewResults } from "@/components/crew/crew-results";
import { CrewSearchControls } from "@/components/crew/crew-search-controls";
import { PostJobButton } from "@/components/jobs/post-job-button";
import { EmptyState } from "@/components/ui/empty-state";
import { useClient } from "@dailies/client/context";
import type { CrewSearchFilters } from "@dailies/client/crew/filters";
import { NO_CREW } from "@dailies/client/crew/labels";
import { getCrewSearchQuery } from "@dailies/client/crew/queries";
import { usePagedList } from "@dailies/client/paging";

export default function CrewSearchScreen() {
  const [filters, setFilters] = useState<CrewSearchFilters>({});
  const list = usePagedList(getCrewSearchQuery(useClient(), filters));
  return (
    <CrewResults
      eyebrow="Search"
      title="Find crew"
      list={list}
      filters={filters}
      onChange={setFilters}
      empty={<EmptyState icon={IconUsers} action={<PostJobButton />} {...NO_CREW} />}
    >
      <CrewSearchControls filters={filters} onChange={setFilters} />
    </CrewResults>
  );
}
