import { useSuspenseQuery } from "@tanstack/react-query";
import { createFileRoute } from "@tanstack/react-router";

import { BadgeRow } from "@/components/badges/badge-row";
import { NarrowPageSkeleton } from "@/components/shell/narrow-page-skeleton";
import { BackLink } from "@/components/ui/back-link";
import { CardList } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/page-header";
import { BADGE_LABELS } from "@dailies/client/badges/labels";
import { getBadgesQuery } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/badges")({
  staticData: { role: "crew" },
  loader: ({ context: { client } }) => client.queryClient.ensureQueryData(getBadgesQuery(client)),
  pendingComponent: NarrowPageSkeleton,
  component: BadgesPage,
});

function BadgesPage() {
  const { data: badges } = useSuspenseQuery(getBadgesQuery(useClient()));
  return (
    <div className="mx-auto max-w-2xl">
      <PageHeader
        eyebrow={<BackLink to="/profile/edit">{SCREEN_TITLES.profile}</BackLink>}
        title={SCREEN_TITLES.badges}
      >
        {BADGE_LABELS.introduction}
      </PageHeader>
      <CardList>
        {badges.items.map((badge) => (
          <BadgeRow key={badge.type} badge={badge} />
        ))}
      </CardList>
    </div>
  );
}
