import { useEffect } from "react";

import { openPath } from "@/components/navigation/open-path";
import { useDevice } from "@/device/device";
import { PushData } from "@dailies/api/alert-prefs";
import { useAccount } from "@dailies/client/accounts/queries";
import { useMarkOpened } from "@dailies/client/notifications/mutations";

/** Opens a tapped push's screen, if the push was sent to the signed-in user. */
export function usePushTaps(): void {
  const { pushNotifications, keyValueStore } = useDevice();
  const { id: userId } = useAccount();
  const markOpened = useMarkOpened();

  useEffect(
    () =>
      pushNotifications.subscribeToTaps((payload) => {
        const { data } = PushData.safeParse(payload);
        if (data?.userId !== userId) return;
        // Stored, because Android repeats the launching tap when it restores the app from Recents.
        const openedKey = `opened-push:${data.notificationId}`;
        if (keyValueStore.get(openedKey)) return;
        keyValueStore.set(openedKey, "true");
        openPath(data.path);
        markOpened({ id: data.notificationId, isRead: false });
      }),
    [pushNotifications, keyValueStore, userId, markOpened],
  );
}
