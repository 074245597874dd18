import { IconFilterOff } from "@tabler/icons-react";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import type { CrewCard, Job, Pencil } from "@dailies/api/types.gen";
import { countActiveFilters, type CrewFilterProps } from "@dailies/client/crew/filters";
import { CREW_LABELS, getNoMatchesText } from "@dailies/client/crew/labels";
import { findOwnPencils } from "@dailies/client/crew/own-pencils";
import type { PagedList as PagedListState } from "@dailies/client/paging";
import { canOfferPencil } from "@dailies/client/pencils/actions";
import { useToday } from "@dailies/client/time/hooks";

import { CrewRow } from "./crew-row";
import { CrewTable, JOB_DATE_COLUMN_LIMIT } from "./crew-table";

interface CrewResultsProps extends CrewFilterProps {
  list: PagedListState<CrewCard>;
  job?: Job;
  /** The open pencils on `job`. */
  pencils?: Pencil[];
  /** Shown when the list is empty and no filter is set. */
  empty: ReactNode;
}

export function CrewResults({ list, job, pencils, empty, filters, onChange }: CrewResultsProps) {
  const canPencil = canOfferPencil(job, useToday());
  const { clearLabel, ...noMatchesText } = getNoMatchesText(filters);
  const filteredEmpty = (
    <EmptyState
      icon={IconFilterOff}
      action={<Button onClick={() => onChange({})}>{clearLabel}</Button>}
      {...noMatchesText}
    />
  );
  const dates = list.items[0]?.availability.map((day) => day.date) ?? [];
  return (
    <PagedList list={list} empty={countActiveFilters(filters) > 0 ? filteredEmpty : empty}>
      {(items) => (
        <CrewTable
          label={CREW_LABELS.crew}
          caption={CREW_LABELS.order}
          dates={dates}
          dateColumnLimit={job && JOB_DATE_COLUMN_LIMIT}
          hasActions={canPencil || Boolean(pencils?.length)}
        >
          {items.map((crew) => (
            <CrewRow
              key={crew.userId}
              crew={crew}
              jobId={job?.id}
              {...findOwnPencils(crew, pencils)}
              canPencil={canPencil}
            />
          ))}
        </CrewTable>
      )}
    </PagedList>
  );
}
