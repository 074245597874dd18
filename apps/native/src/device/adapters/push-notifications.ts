import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { ANDROID_CHANNEL_ID } from "@dailies/rules/alert-prefs";

import type { PushNotifications } from "../push-notifications";

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Alerts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createPushNotifications(): PushNotifications {
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android reports the status "denied" before the first prompt, so `status` is not used.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "requestable" : "denied";
    },
    async requestPermission() {
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
    },
    async getToken() {
      await createAndroidChannel();
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      return deviceToken?.data ?? null;
    },
    subscribeToTokens(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
      return () => subscription.remove();
    },
    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
    async unregister() {
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
