import { CardSection } from "@/components/ui/card-section";
import { Fact } from "@/components/ui/page-header";
import { StatusTag } from "@/components/ui/status-tag";
import type { CrewProfile } from "@dailies/api/types.gen";
import { listProfileBadges } from "@dailies/client/badges/labels";
import { NO_BADGES_TEXT } from "@dailies/client/crew/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { BADGE_ICONS } from "./badge-icons";

export function BadgesSection({ crew }: { crew: CrewProfile }) {
  const badges = listProfileBadges(crew);
  return (
    <CardSection title={SCREEN_TITLES.badges}>
      {badges.length > 0 ? (
        <ul className="space-y-2">
          {badges.map(({ type, name, tag }) => (
            <li key={type} className="flex items-center justify-between gap-3">
              <Fact icon={BADGE_ICONS[type]}>{name}</Fact>
              <StatusTag tone={tag.tone}>{tag.label}</StatusTag>
            </li>
          ))}
        </ul>
      ) : (
        <p className="text-muted">{NO_BADGES_TEXT}</p>
      )}
    </CardSection>
  );
}
