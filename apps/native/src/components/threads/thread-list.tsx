import IconMessages from "@tabler/icons-react-native/IconMessages";
import { router } from "expo-router";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { CountBadge } from "@/components/ui/count-badge";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { Thread } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { useCounterpart } from "@dailies/client/pencils/parties";
import { useEmptyInboxText, useThreadPreview } from "@dailies/client/threads/list";
import { getThreadsQuery } from "@dailies/client/threads/queries";

function ThreadRow({ thread }: { thread: Thread }) {
  const counterpart = useCounterpart(thread);
  const preview = useThreadPreview(thread);
  return (
    <Card
      className="flex-row items-center py-3.5"
      onPress={() => router.navigate(`/threads/${thread.id}`)}
    >
      <Avatar {...counterpart} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {counterpart.name}
          </Text>
          <Text variant="caption" className="text-xs">
            {preview.time}
          </Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {thread.job.title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text
            variant={thread.unreadCount > 0 ? "strong" : "caption"}
            numberOfLines={1}
            className={twMerge("flex-1 text-sm", preview.hasFailure && "text-danger")}
          >
            {preview.text}
          </Text>
          <CountBadge count={thread.unreadCount} />
        </View>
      </View>
    </Card>
  );
}

export function ThreadList(screen: ScreenProps) {
  const list = usePagedList(getThreadsQuery(useClient()));
  const { link, ...emptyText } = useEmptyInboxText();
  const action = (
    <Button
      label={link.label}
      role="link"
      size="small"
      onPress={() => router.navigate(link.path)}
    />
  );
  return (
    <ListScreen
      {...screen}
      list={list}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      skeleton={<SkeletonRows hasAvatar />}
      empty={<EmptyState icon={IconMessages} action={action} {...emptyText} />}
    />
  );
}
