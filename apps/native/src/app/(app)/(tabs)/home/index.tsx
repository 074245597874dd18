import { NotificationsButton } from "@/components/notifications/notifications-button";
import { Screen } from "@/components/ui/screen";

export default function HomeScreen() {
  return <Screen title="Home" action={<NotificationsButton />} />;
}
