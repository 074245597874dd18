import { Chip, ChipGroup } from "@/components/ui/chip";
import { type CrewFilterProps, toggleBadgeFilter } from "@dailies/client/crew/filters";
import { BADGE_LABELS, BADGE_TYPES } from "@dailies/rules/badges";

export function BadgeFilter({ filters, onChange }: CrewFilterProps) {
  const { badges = [] } = filters;

  return (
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
  );
}
