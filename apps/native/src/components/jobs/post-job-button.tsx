import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";

export function PostJobButton() {
  return <Button label="Post job" icon={IconPlus} onPress={() => router.navigate("/jobs/new")} />;
}
