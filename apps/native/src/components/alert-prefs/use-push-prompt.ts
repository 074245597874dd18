import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useDevice } from "@/device/device";
import { usePushStatus } from "@/notifications/push-status";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { useClient } from "@dailies/client/context";

const ANSWERED_KEY = "push-prompt-answered";

export function usePushPrompt() {
  const { keyValueStore } = useDevice();
  const [isAnswered, setIsAnswered] = useState(() => keyValueStore.get(ANSWERED_KEY) !== null);
  const canAsk = usePushStatus() === "requestable" && !isAnswered;
  const { data: prefs } = useQuery({ ...getAlertPrefsQuery(useClient()), enabled: canAsk });

  function dismissPrompt(): void {
    keyValueStore.set(ANSWERED_KEY, "true");
    setIsAnswered(true);
  }

  return { isVisible: Boolean(canAsk && prefs?.isPushAvailable && prefs.enabled), dismissPrompt };
}
