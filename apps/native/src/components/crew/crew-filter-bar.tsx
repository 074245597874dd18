import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { CREW_LIST_TEXT } from "@dailies/client/crew-list/labels";
import { listGradeFilterOptions, listMaxRateOptions } from "@dailies/client/crew/filter-options";
import {
  countActiveFilters,
  type CrewFilterProps,
  updateFilters,
} from "@dailies/client/crew/filters";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { ROLE_LABELS } from "@dailies/client/roles/labels";

import { BadgeFilter } from "./badge-filter";

interface CrewFilterBarProps extends CrewFilterProps {
  /** Limits the grades on offer. An empty string offers every grade. */
  department: string;
  /** Controls that precede the common ones. */
  children?: ReactNode;
}

/** The heading of a crew list. Its filters expand inline, since a `Select` opens its own sheet. */
export function CrewFilterBar({ filters, onChange, department, children }: CrewFilterBarProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { grade = "", maxRatePence = 0 } = filters;
  const filterCount = countActiveFilters(filters);
  return (
    <View className="-my-2 gap-3">
      <View className="flex-row items-center gap-3">
        <Text variant="eyebrow" role="heading" className="flex-1">
          {CREW_LABELS.order}
        </Text>
        <Button
          label={filterCount > 0 ? `Filters · ${filterCount}` : "Filters"}
          aria-expanded={isExpanded}
          icon={IconAdjustmentsHorizontal}
          variant="secondary"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <>
          <Checkbox
            label={CREW_LIST_TEXT.filterLabel}
            hint={CREW_LIST_TEXT.description}
            value={filters.isInCrewList === true}
            onChange={(isInCrewList) => onChange(updateFilters(filters, { isInCrewList }))}
          />
          {children}
          <Select
            label={ROLE_LABELS.grade}
            options={listGradeFilterOptions(department)}
            value={grade}
            onChange={(value) => onChange(updateFilters(filters, { grade: value }))}
          />
          <Select
            label={CREW_LABELS.maxRate}
            options={listMaxRateOptions(maxRatePence)}
            value={maxRatePence}
            onChange={(value) => onChange(updateFilters(filters, { maxRatePence: value }))}
          />
          <BadgeFilter filters={filters} onChange={onChange} />
        </>
      )}
    </View>
  );
}
