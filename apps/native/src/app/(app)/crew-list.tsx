import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { CrewListEntry } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { useClient } from "@dailies/client/context";
import {
  CREW_LIST_TEXT,
  describeCrewListEntry,
  EMPTY_CREW_LIST,
  formatGradeAndTown,
} from "@dailies/client/crew-list/labels";
import { getCrewListQuery } from "@dailies/client/crew-list/queries";
import { usePagedList } from "@dailies/client/paging";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { formatRate } from "@dailies/rules/money";

function CrewListRow({ entry }: { entry: CrewListEntry }) {
  const { userId, displayName, photoUrl, note } = entry;
  return (
    <Card onPress={() => router.navigate(`/crew/${userId}`)}>
      <View className="flex-row gap-3">
        <Avatar id={userId} name={displayName} photoUrl={photoUrl} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {displayName}
            </Text>
            <Text variant="strong" className="tabular-nums">
              {formatRate(entry.dayRatePence)}
            </Text>
          </View>
          <Text variant="caption">{formatGradeAndTown(entry)}</Text>
          <Text variant="caption">{describeCrewListEntry(entry)}</Text>
        </View>
      </View>
      {note ? (
        <View className="border-primary border-l-2 pl-2.5">
          <Text numberOfLines={3} className="text-sm">
            {note}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

export default function CrewListScreen() {
  const list = usePagedList(getCrewListQuery(useClient()));
  return (
    <ListScreen
      eyebrow={useAccount().company?.name}
      title={CREW_LIST_TEXT.title}
      subtitle={CREW_LIST_TEXT.description}
      list={list}
      skeleton={<SkeletonRows hasAvatar />}
      footer={
        list.items.length > 0 && (
          <Button
            label={CREW_LIST_TEXT.availabilityLabel}
            role="link"
            onPress={() => router.dismissTo("/crew?isInCrewList=true")}
          />
        )
      }
      getKey={(entry) => entry.userId}
      renderItem={(entry) => <CrewListRow entry={entry} />}
      empty={
        <EmptyState
          icon={IconBookmark}
          action={
            <Button label={SCREEN_TITLES.findCrew} onPress={() => router.dismissTo("/crew")} />
          }
          {...EMPTY_CREW_LIST}
        />
      }
    />
  );
}
