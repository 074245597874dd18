import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { BadgeCard } from "@/components/badges/badge-card";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { BADGE_LABELS } from "@dailies/client/badges/labels";
import { getBadgesQuery } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function BadgesScreen() {
  const query = useQuery(getBadgesQuery(useClient()));
  return (
    <Screen title={SCREEN_TITLES.badges} subtitle={BADGE_LABELS.introduction}>
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {({ items }) => (
          <View className="gap-2.5">
            {items.map((badge) => (
              <BadgeCard key={badge.type} badge={badge} />
            ))}
          </View>
        )}
      </QueryBoundary>
    </Screen>
  );
}
