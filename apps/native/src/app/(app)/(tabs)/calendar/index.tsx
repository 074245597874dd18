import { Screen } from "@/components/ui/screen";

export default function CalendarScreen() {
  return <Screen title="Calendar" />;
}
