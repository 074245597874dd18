import { useQuery } from "@tanstack/react-query";
import { View } from "react-native";

import { BadgeCard } from "@/components/badges/badge-card";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { BADGES_INTRODUCTION } from "@dailies/client/badges/labels";
import { getBadgesQuery } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";

export default function BadgesScreen() {
  const query = useQuery(getBadgesQuery(useClient()));
  return (
    <Screen title="Badges" subtitle={BADGES_INTRODUCTION}>
      <QueryBoundary query={query}>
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
