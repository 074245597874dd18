import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { ReportLink } from "@/components/reports/report-link";
import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { THREAD_LABELS } from "@dailies/client/threads/labels";
import type { MessageRow } from "@dailies/client/threads/message-rows";
import { useThreadsContext } from "@dailies/client/threads/provider";

export function MessageBubble({ row }: { row: MessageRow }) {
  const { outbox } = useThreadsContext();
  const { entry, isOwnSide } = row;
  return (
    <View className={twMerge("gap-1 pt-2.5", isOwnSide ? "items-end" : "items-start")}>
      {row.dayLabel ? (
        <Text variant="eyebrow" className="my-2 self-center">
          {row.dayLabel}
        </Text>
      ) : null}
      <View
        className={twMerge(
          "max-w-[85%] rounded-2xl border border-transparent px-3.5 py-2",
          isOwnSide ? "bg-primary-tint rounded-br-md" : "bg-raised rounded-bl-md",
          entry && "border-input bg-transparent",
          entry?.failure && "border-danger",
        )}
      >
        <Text selectable accessibilityHint={`Sent by ${row.senderName}`}>
          {row.text}
        </Text>
      </View>
      {row.note ? (
        <Text className="text-primary max-w-72 text-right text-xs">{row.note}</Text>
      ) : null}
      {entry?.failure ? (
        <>
          <AlertText message={row.caption} className="text-right" />
          <View className="flex-row gap-2">
            <Button
              label={THREAD_LABELS.discard}
              variant="ghost"
              size="small"
              onPress={() => outbox.discard(entry.clientId)}
            />
            <Button
              label={THREAD_LABELS.retry}
              variant="secondary"
              size="small"
              onPress={() => outbox.enqueue(entry)}
            />
          </View>
        </>
      ) : (
        <View className="flex-row items-center">
          <Text variant="caption" className="px-1 text-xs">
            {row.caption}
          </Text>
          {row.messageId && !isOwnSide ? (
            <ReportLink subjectType="message" subjectId={row.messageId} />
          ) : null}
        </View>
      )}
    </View>
  );
}
