import { IconRosetteDiscountCheck } from "@tabler/icons-react";

import { BADGE_LABELS, type BadgeType } from "@dailies/rules/badges";

export function VerifiedBadges({ types }: { types: readonly BadgeType[] }) {
  return types.map((type) => (
    <span key={type} className="inline-flex items-center gap-1 text-[0.93em]">
      <IconRosetteDiscountCheck aria-label="Verified" className="text-free size-3.5" />
      {BADGE_LABELS[type]}
    </span>
  ));
}
