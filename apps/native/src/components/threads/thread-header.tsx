import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useGoBack } from "@/hooks/use-go-back";
import type { ThreadDetail } from "@dailies/api/types.gen";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useCounterpart } from "@dailies/client/pencils/parties";
import { getSectionsLabel } from "@dailies/client/threads/sections";

export type ThreadPane = "messages" | "sections";

interface ThreadHeaderProps {
  thread: ThreadDetail;
  pane: ThreadPane;
  onPaneChange: (pane: ThreadPane) => void;
}

export function ThreadHeader({ thread, pane, onPaneChange }: ThreadHeaderProps) {
  const counterpart = useCounterpart(thread);
  const goBack = useGoBack();
  return (
    <View className="gap-2.5 px-5 pt-2 pb-3">
      <View className="flex-row items-center gap-3">
        <IconButton
          label={COMMON_LABELS.back}
          icon={IconChevronLeft}
          className="-mx-3"
          onPress={goBack}
        />
        <Avatar {...counterpart} size={40} />
        <View className="flex-1">
          <Text variant="heading" role="heading" numberOfLines={1} className="text-xl">
            {counterpart.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {thread.job.title}
          </Text>
        </View>
      </View>
      <Segmented<ThreadPane>
        label="Conversation sections"
        options={[
          { value: "messages", label: "Messages" },
          { value: "sections", label: getSectionsLabel(thread) },
        ]}
        value={pane}
        onChange={onPaneChange}
      />
    </View>
  );
}
