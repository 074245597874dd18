import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";

import { BadgeForm } from "@/components/badges/badge-form";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import { getBadgesQuery } from "@dailies/client/badges/queries";
import { useClient } from "@dailies/client/context";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export default function BadgeUploadScreen() {
  const { type } = useLocalSearchParams<{ type: string }>();
  const query = useQuery(getBadgesQuery(useClient()));
  return (
    <QueryScreen
      title={SCREEN_TITLES.badges}
      query={query}
      skeleton={<FormSkeleton fieldCount={2} />}
    >
      {({ items }) => {
        const badge = items.find((candidate) => candidate.type === type);
        return badge ? <BadgeForm badge={badge} /> : <Redirect href="/badges" />;
      }}
    </QueryScreen>
  );
}
