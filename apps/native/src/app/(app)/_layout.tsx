import { useDeviceImport } from "@/calendar-sources/hooks";
import { useCalendarSync } from "@/calendar/hooks";
import { ScreenStack } from "@/components/navigation/screen-stack";
import { useDevice } from "@/device/device";
import { usePushRegistration } from "@/notifications/push-status";
import { usePushTaps } from "@/notifications/push-taps";
import { useOfflinePrefetch } from "@/sessions/offline-prefetch";
import { ThreadsProvider } from "@dailies/client/threads/provider";

// A deep link opens on top of the tabs, so there is a screen to go back to after a cold start.
export const unstable_settings = { anchor: "(tabs)" };

/** A separate component, so that an update of these hooks does not render every open screen. */
function BackgroundTasks() {
  useCalendarSync();
  useDeviceImport();
  useOfflinePrefetch();
  usePushRegistration();
  usePushTaps();
  return null;
}

export default function AppLayout() {
  const { keyValueStore } = useDevice();
  return (
    <ThreadsProvider store={keyValueStore}>
      <ScreenStack />
      <BackgroundTasks />
    </ThreadsProvider>
  );
}
