import IconAdjustmentsHorizontal from "@tabler/icons-react-native/IconAdjustmentsHorizontal";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { Select } from "@/components/ui/select";
import { Text } from "@/components/ui/text";
import { CREW_LIST_TEXT } from "@dailies/client/crew-list/labels";
import { listGradeFilterOptions, listMaxRateOptions } from "@dailies/client/crew/filter-options";
import {
  countActiveFilters,
  type CrewFilterProps,
  toggleBadgeFilter,
  updateFilters,
} from "@dailies/client/crew/filters";
import { BADGE_LABELS, BADGE_TYPES } from "@dailies/rules/badges";

interface CrewFilterBarProps extends CrewFilterProps {
  /** Limits the grades on offer. An empty string offers every grade. */
  department: string;
  /** Controls that precede the common ones. */
  children?: ReactNode;
}

/** The heading of a crew list. Its filters expand inline, since a `Select` opens its own sheet. */
export function CrewFilterBar({ filters, onChange, department, children }: CrewFilterBarProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { grade = "", badges = [], maxRatePence = 0 } = filters;
  const filterCount = countActiveFilters(filters);
  return (
    <View className="-my-2 gap-3">
      <View className="flex-row items-center gap-3">
        <Text variant="eyebrow" role="heading" className="flex-1">
          Best match first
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
            label="Grade"
            options={listGradeFilterOptions(department)}
            value={grade}
            onChange={(value) => onChange(updateFilters(filters, { grade: value }))}
          />
          <Select
            label="Maximum rate"
            options={listMaxRateOptions(maxRatePence)}
            value={maxRatePence}
            onChange={(value) => onChange(updateFilters(filters, { maxRatePence: value }))}
          />
          <ChipGroup label="Verified badges">
            {BADGE_TYPES.map((type) => (
              <Chip
                key={type}
                label={BADGE_LABELS[type]}
                value={badges.includes(type)}
                onChange={() => onChange(toggleBadgeFilter(filters, type))}
              />
            ))}
          </ChipGroup>
        </>
      )}
    </View>
  );
}
