import type { ReactNode } from "react";

import { ToggleChip } from "@/components/ui/chip";
import { Select } from "@/components/ui/select";
import { CREW_LIST_TEXT } from "@dailies/client/crew-list/labels";
import { listGradeFilterOptions, listMaxRateOptions } from "@dailies/client/crew/filter-options";
import {
  type CrewFilterProps,
  toggleBadgeFilter,
  updateFilters,
} from "@dailies/client/crew/filters";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { BADGE_LABELS, BADGE_TYPES } from "@dailies/rules/badges";

interface CrewFilterChipsProps extends CrewFilterProps {
  /** Limits the grades on offer. An empty string offers every grade. */
  department: string;
  /** Chips that precede the common ones. */
  children?: ReactNode;
}

export function CrewFilterChips({ filters, onChange, department, children }: CrewFilterChipsProps) {
  const { grade = "", badges = [], maxRatePence = 0 } = filters;
  return (
    <fieldset aria-label={CREW_LABELS.filters} className="mb-3.5 flex min-w-0 flex-wrap gap-2">
      {children}
      <ToggleChip
        pressed={filters.isInCrewList === true}
        onPressedChange={(isInCrewList) => onChange(updateFilters(filters, { isInCrewList }))}
      >
        {CREW_LIST_TEXT.filterLabel}
      </ToggleChip>
      <Select
        variant="chip"
        aria-label={ROLE_LABELS.grade}
        options={listGradeFilterOptions(department)}
        value={grade}
        onValueChange={(value) => onChange(updateFilters(filters, { grade: value }))}
      />
      {BADGE_TYPES.map((type) => (
        <ToggleChip
          key={type}
          pressed={badges.includes(type)}
          onPressedChange={() => onChange(toggleBadgeFilter(filters, type))}
        >
          {BADGE_LABELS[type]}
        </ToggleChip>
      ))}
      <Select
        variant="chip"
        aria-label={CREW_LABELS.maxRate}
        options={listMaxRateOptions(maxRatePence)}
        value={maxRatePence}
        onValueChange={(value) => onChange(updateFilters(filters, { maxRatePence: value }))}
      />
    </fieldset>
  );
}
