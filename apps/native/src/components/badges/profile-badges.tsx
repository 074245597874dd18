import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CrewProfile } from "@dailies/api/types.gen";
import { listProfileBadges } from "@dailies/client/badges/labels";
import { NO_BADGES_TEXT } from "@dailies/client/crew/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { BadgeHeading } from "./badge-heading";

export function BadgesSection({ crew }: { crew: CrewProfile }) {
  const badges = listProfileBadges(crew);
  return (
    <Section title={SCREEN_TITLES.badges}>
      {badges.length > 0 ? (
        <Card>
          {badges.map((badge) => (
            <BadgeHeading key={badge.type} {...badge} />
          ))}
        </Card>
      ) : (
        <Text variant="muted">{NO_BADGES_TEXT}</Text>
      )}
    </Section>
  );
}
