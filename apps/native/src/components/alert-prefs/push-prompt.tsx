import IconBellRinging from "@tabler/icons-react-native/IconBellRinging";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useRequestPushPermission } from "@/notifications/push-status";

/** Gives the reason for push before the system prompt, which iOS shows only once. */
export function PushPrompt({ reason, onAnswer }: { reason: string; onAnswer: () => void }) {
  const request = useRequestPushPermission();
  return (
    <Card>
      <View className="flex-row gap-3">
        <Icon icon={IconBellRinging} color="primary" size={22} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">Be the first to hear</Text>
          <Text variant="caption">{reason}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2.5">
        <Button variant="ghost" size="small" label="Not now" onPress={onAnswer} />
        <Button
          size="small"
          variant="secondary"
          label="Allow notifications"
          isPending={request.isPending}
          onPress={() => request.mutate(undefined, { onSuccess: onAnswer })}
        />
      </View>
    </Card>
  );
}
