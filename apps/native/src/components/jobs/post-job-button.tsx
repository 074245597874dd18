import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { JOB_LABELS } from "@dailies/client/jobs/labels";

export function PostJobButton() {
  return (
    <Button label={JOB_LABELS.post} icon={IconPlus} onPress={() => router.navigate("/jobs/new")} />
  );
}
