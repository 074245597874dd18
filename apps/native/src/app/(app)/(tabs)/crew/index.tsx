import { Screen } from "@/components/ui/screen";

export default function CrewSearchScreen() {
  return <Screen title="Find crew" />;
}
