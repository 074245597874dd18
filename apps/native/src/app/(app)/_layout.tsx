import { useCalendarSync } from "@/calendar/hooks";
import { ScreenStack } from "@/components/navigation/screen-stack";

// A deep link opens on top of the tabs, so there is a screen to go back to after a cold start.
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout() {
  useCalendarSync();
  return <ScreenStack />;
}
