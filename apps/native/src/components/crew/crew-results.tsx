import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import type { ReactElement } from "react";

import { OfferButton } from "@/components/pencils/offer-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import type { CrewCard, Job } from "@dailies/api/types.gen";
import { countActiveFilters, type CrewFilterProps } from "@dailies/client/crew/filters";
import { NO_FILTERED_CREW } from "@dailies/client/crew/labels";
import type { PagedList } from "@dailies/client/paging";
import { canOfferPencil } from "@dailies/client/pencils/actions";

import { CrewRow } from "./crew-row";

interface CrewResultsProps extends CrewFilterProps, ScreenProps {
  list: PagedList<CrewCard>;
  job?: Job;
  /** The crew who have an open pencil on `job`. */
  pencilledCrewIds?: string[];
  /** Shown when the list is empty and no filter is set. */
  empty: ReactElement;
}

/** A screen that ends in a list of crew. */
export function CrewResults({
  job,
  pencilledCrewIds,
  empty,
  filters,
  onChange,
  ...screen
}: CrewResultsProps) {
  const clearButton = (
    <Button label="Clear filters" variant="secondary" size="small" onPress={() => onChange({})} />
  );
  const filteredEmpty = (
    <EmptyState icon={IconFilterOff} action={clearButton} {...NO_FILTERED_CREW} />
  );

  function renderCrew(crew: CrewCard) {
    const action = canOfferPencil(job) && (
      <OfferButton crew={crew} jobId={job?.id} variant="secondary" size="small" className="grow" />
    );
    return (
      <CrewRow
        crew={crew}
        jobId={job?.id}
        isPencilled={pencilledCrewIds?.includes(crew.userId)}
        action={action}
      />
    );
  }

  return (
    <ListScreen
      {...screen}
      getKey={(crew) => crew.userId}
      renderItem={renderCrew}
      empty={countActiveFilters(filters) > 0 ? filteredEmpty : empty}
    />
  );
}
