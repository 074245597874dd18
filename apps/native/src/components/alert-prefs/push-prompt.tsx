import IconBellRinging from "@tabler/icons-react-native/IconBellRinging";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { usePushStatus, useRequestPushPermission } from "@/notifications/push-status";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { useClient } from "@dailies/client/context";

const ANSWERED_KEY = "push-prompt-answered";

/** Gives the reason for push before the system prompt, which iOS shows only once. */
export function PushPrompt({ reason }: { reason: string }) {
  const { keyValueStore } = useDevice();
  const [isAnswered, setIsAnswered] = useState(() => keyValueStore.get(ANSWERED_KEY) !== null);
  const canAsk = usePushStatus() === "requestable" && !isAnswered;
  const { data: prefs } = useQuery({ ...getAlertPrefsQuery(useClient()), enabled: canAsk });
  const request = useRequestPushPermission();
  if (!canAsk || !prefs?.isPushAvailable || !prefs.enabled) return null;

  function dismissPrompt() {
    keyValueStore.set(ANSWERED_KEY, "true");
    setIsAnswered(true);
  }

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
        <Button variant="ghost" size="small" label="Not now" onPress={dismissPrompt} />
        <Button
          size="small"
          variant="secondary"
          label="Allow notifications"
          isPending={request.isPending}
          onPress={() => request.mutate(undefined, { onSuccess: dismissPrompt })}
        />
      </View>
    </Card>
  );
}
