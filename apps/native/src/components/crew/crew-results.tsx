import IconFilterOff from "@tabler/icons-react-native/IconFilterOff";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { OfferButton } from "@/components/pencils/offer-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { CrewCard, Job, Pencil } from "@dailies/api/types.gen";
import { countActiveFilters, type CrewFilterProps } from "@dailies/client/crew/filters";
import { getNoMatchesText } from "@dailies/client/crew/labels";
import { findOwnPencils } from "@dailies/client/crew/own-pencils";
import type { PagedList } from "@dailies/client/paging";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useToday } from "@dailies/client/time/hooks";

import { CrewRow } from "./crew-row";

interface CrewResultsProps extends CrewFilterProps, ScreenProps {
  list: PagedList<CrewCard>;
  job?: Job;
  /** The open pencils on `job`. */
  pencils?: Pencil[];
  /** Shown when the list is empty and no filter is set. */
  empty: ReactElement;
}

function CrewAction({ crew, job, pencil }: { crew: CrewCard; job?: Job; pencil?: Pencil }) {
  const button = { variant: "secondary", size: "small", className: "grow" } as const;
  if (pencil) {
    return (
      <Button
        {...button}
        label={PENCIL_LABELS.view}
        role="link"
        onPress={() => router.navigate(`/pencils/${pencil.id}`)}
      />
    );
  }
  return <OfferButton {...button} crew={crew} jobId={job?.id} />;
}

/** A screen that ends in a list of crew. */
export function CrewResults({
  job,
  pencils,
  empty,
  filters,
  onChange,
  ...screen
}: CrewResultsProps) {
  const canPencil = canOfferPencil(job, useToday());
  const { clearLabel, ...noMatchesText } = getNoMatchesText(filters);
  const clearButton = (
    <Button label={clearLabel} variant="secondary" size="small" onPress={() => onChange({})} />
  );
  const filteredEmpty = <EmptyState icon={IconFilterOff} action={clearButton} {...noMatchesText} />;

  function renderCrew(crew: CrewCard) {
    const { isPencilled, coveringPencil } = findOwnPencils(crew, pencils);
    return (
      <CrewRow
        crew={crew}
        jobId={job?.id}
        isPencilled={isPencilled}
        action={canPencil && <CrewAction crew={crew} job={job} pencil={coveringPencil} />}
      />
    );
  }

  return (
    <ListScreen
      {...screen}
      getKey={(crew) => crew.userId}
      renderItem={renderCrew}
      skeleton={<SkeletonRows hasAvatar />}
      empty={countActiveFilters(filters) > 0 ? filteredEmpty : empty}
    />
  );
}
