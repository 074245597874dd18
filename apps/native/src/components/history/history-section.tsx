import { View } from "react-native";
import { twJoin } from "tailwind-merge";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { HistoryEvent } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { listVisibleEvents } from "@dailies/client/history/events";
import { formatEventCaption, HISTORY_TITLE } from "@dailies/client/history/labels";
import { useNow } from "@dailies/client/time/hooks";

function HistoryRow({ event, isLatest }: { event: HistoryEvent; isLatest: boolean }) {
  const caption = formatEventCaption(event, useNow());
  return (
    <View accessible className="flex-row gap-3.5">
      <View className="top-2 items-center">
        <View className={twJoin("size-2 rounded-full", isLatest ? "bg-primary" : "bg-input")} />
        {!isLatest && <View className="bg-line w-px flex-1" />}
      </View>
      <View className={twJoin("flex-1", !isLatest && "pb-3")}>
        <Text>{event.label}</Text>
        <Text variant="caption">{caption}</Text>
      </View>
    </View>
  );
}

export function HistorySection({ events }: { events: HistoryEvent[] }) {
  const visibleEvents = listVisibleEvents(events, useAccount());
  return (
    <Section title={HISTORY_TITLE}>
      <Card className="gap-0">
        {visibleEvents.map((event, index) => (
          <HistoryRow key={event.id} event={event} isLatest={index === visibleEvents.length - 1} />
        ))}
      </Card>
    </Section>
  );
}
