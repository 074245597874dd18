import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";

import { Button, type ButtonProps } from "@/components/ui/button";
import { JOB_LABELS } from "@dailies/client/jobs/labels";

export function PostJobButton({ variant }: Pick<ButtonProps, "variant">) {
  return (
    <Button
      label={JOB_LABELS.post}
      variant={variant}
      icon={IconPlus}
      onPress={() => router.navigate("/jobs/new")}
    />
  );
}
